import { fireEvent, screen } from "@testing-library/react-native";
import { SheafError } from "../../../src/domain/errors";
import { createScannedProject } from "../../support/createScannedProject";
import { createTestPorts } from "../../support/createTestPorts";
import { openProject, pressButton, renderApp } from "../../support/renderApp";

const FILES = ["plan v1.txt", "plan v2.txt"];

async function renameProject(name: string) {
  await pressButton("Actions for Documents");
  await pressButton("Rename");
  await fireEvent.changeText(screen.getByLabelText("Project name"), name);
  await pressButton("Save");
}

test("a denied directory asks to be chosen again", async () => {
  const ports = await createTestPorts();
  ports.directoryAccess.setPicker(() =>
    Promise.reject(new SheafError("accessDenied", "denied")),
  );
  await renderApp(ports);

  await pressButton("Choose a folder");

  expect(
    await screen.findByText(
      "The app could not open this folder. Choose it again.",
    ),
  ).toBeOnTheScreen();
});

test("a restricted picker is explained before it opens", async () => {
  await renderApp(await createTestPorts(), { hasRestrictedPicker: true });

  await pressButton("Choose a folder");

  expect(await screen.findByText(/Download itself/)).toBeOnTheScreen();
});

test("a project shows its status, file count and size in Review", async () => {
  const { ports } = await createScannedProject(FILES);

  await renderApp(ports);

  expect(
    await screen.findByRole("button", {
      name: /^Documents, Today, Ready to check, 2 files, 0\sB in Review$/,
    }),
  ).toBeOnTheScreen();
});

test("renaming a project updates the list", async () => {
  await renderApp((await createScannedProject(FILES)).ports);

  await renameProject("R&D plans");

  expect(await screen.findByText("R&D plans")).toBeOnTheScreen();
});

test("a blank name is refused beside the field", async () => {
  await renderApp((await createScannedProject(FILES)).ports);

  await renameProject("  ");

  expect(
    await screen.findByText("Enter a name for the project."),
  ).toBeOnTheScreen();
});

test("an unfinished free project can be replaced", async () => {
  const { ports } = await createScannedProject(FILES);
  ports.directoryAccess.addDirectory("Letters", ["letter.txt"]);
  await renderApp(ports);

  await pressButton("New project");
  await pressButton(/^Replace it with another folder/);
  await screen.findByRole("button", { name: "Build plan" });

  expect(await ports.database.projects.listSummaries()).toMatchObject([
    { name: "Letters" },
  ]);
});

test("a project reopens on the screen where the app was closed", async () => {
  const { ports } = await createScannedProject(FILES);
  await renderApp(ports);
  await openProject();
  await pressButton("Build plan");
  await screen.findByRole("button", { name: "Confirm move" });
  await screen.unmount();

  await renderApp(ports);
  await openProject();

  expect(
    await screen.findByRole("button", { name: "Confirm move" }),
  ).toBeOnTheScreen();
});
