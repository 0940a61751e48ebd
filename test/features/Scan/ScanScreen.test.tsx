import { screen } from "@testing-library/react-native";
import range from "lodash/range";
import type { FakeFileSpec } from "../../fakes/directory/fakeDirectoryAccess";
import { createTestPorts } from "../../support/createTestPorts";
import { pressButton, renderApp } from "../../support/renderApp";

async function renderWithDirectory(files: FakeFileSpec[]) {
  const ports = await createTestPorts();
  const directory = ports.directoryAccess.addDirectory("Documents", files);
  await renderApp(ports);
  return { ports, directory };
}

async function renderCancelledScan() {
  const app = await renderWithDirectory(["plan v1.txt", "plan v2.txt"]);
  app.directory.injectFault({ operation: "hashFile", effect: "stall" });
  await pressButton("Choose a folder");
  await screen.findByText("Reading your files");
  await pressButton("Cancel");
  await screen.findByText("Scan cancelled");
  return app;
}

test("a cancelled scan leaves the project a draft", async () => {
  await renderCancelledScan();

  await pressButton("Back");

  expect(await screen.findByText("Draft")).toBeOnTheScreen();
});

test("a cancelled scan can be resumed", async () => {
  const { directory } = await renderCancelledScan();
  directory.clearFaults();

  await pressButton("Resume scan");

  expect(
    await screen.findByRole("button", { name: "Build plan" }),
  ).toBeOnTheScreen();
});

test("a directory over the limit says what to do", async () => {
  await renderWithDirectory(range(20_001).map((index) => `${index}.txt`));

  await pressButton("Choose a folder");

  expect(await screen.findByText(/more than 20,000 files/)).toBeOnTheScreen();
});

test("choosing another directory replaces the empty one's project", async () => {
  const { ports } = await renderWithDirectory([]);
  await pressButton("Choose a folder");
  await screen.findByText("Nothing to scan");
  ports.directoryAccess.addDirectory("Letters", ["letter.txt"]);

  await pressButton("Choose another folder");
  await screen.findByRole("button", { name: "Build plan" });

  expect(await ports.database.projects.listSummaries()).toMatchObject([
    { name: "Letters" },
  ]);
});
