import { screen } from "@testing-library/react-native";
import { createScannedProject } from "../../support/createScannedProject";
import { pressButton, renderApp } from "../../support/renderApp";

async function renderRescanWithoutAccess() {
  const project = await createScannedProject(["plan v1.txt", "plan v2.txt"]);
  project.directory.revokeAccess();
  await renderApp(project.ports);
  await pressButton("Actions for Documents");
  await pressButton(/^Scan again/);
  await screen.findByText("Choose “Documents” again");
  return project;
}

test("picking the same directory continues the operation", async () => {
  await renderRescanWithoutAccess();

  await pressButton("Choose folder");

  expect(
    await screen.findByRole("button", { name: "Build plan" }),
  ).toBeOnTheScreen();
});

test("picking another directory is refused", async () => {
  const { ports } = await renderRescanWithoutAccess();
  ports.directoryAccess.addDirectory("Letters", ["letter.txt"]);

  await pressButton("Choose folder");

  expect(await screen.findByText("Not the same folder")).toBeOnTheScreen();
});

test("declining leaves the earlier result within reach", async () => {
  await renderRescanWithoutAccess();

  await pressButton("Not now");
  await pressButton("Show the earlier result");

  expect(
    await screen.findByRole("button", { name: "Build plan" }),
  ).toBeOnTheScreen();
});
