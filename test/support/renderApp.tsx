import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../src/app/App";
import type { Services } from "../../src/app/services";
import type { FakeFileSpec } from "../fakes/directory/fakeDirectoryAccess";
import { FakePdfView } from "../fakes/exportPdfView";
import { createTestPorts, type TestPorts } from "./createTestPorts";

/** Launches the app on `ports`, and waits for the Projects screen. */
export async function renderApp(
  ports: TestPorts,
  overrides: Partial<Services> = {},
) {
  const services: Services = {
    ...ports,
    PdfView: FakePdfView,
    appVersion: "1.0.0",
    getDeviceLocales: () => ["en-US"],
    hasRestrictedPicker: false,
    ...overrides,
  };
  await render(<App services={services} />);
  await screen.findByText("Sheaf");
}

/** Waits for an enabled control with this role and name, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

/** Opens a project from the Projects screen. */
export function openProject(name = "Documents") {
  return pressButton(new RegExp(`^${name}, `));
}

/** Picks a directory on a fresh install, and waits for its Families screen. */
export async function renderScannedApp(files: readonly FakeFileSpec[]) {
  const ports = await createTestPorts();
  const directory = ports.directoryAccess.addDirectory("Documents", files);
  await renderApp(ports);
  await pressButton("Choose a folder");
  await screen.findByRole("button", { name: "Build plan" });
  const [project] = await ports.database.projects.listSummaries();
  return { ports, directory, projectId: project!.id };
}
