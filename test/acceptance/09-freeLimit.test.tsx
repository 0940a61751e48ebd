import { screen } from "@testing-library/react-native";
import { createEditableProject } from "../support/createEditableProject";
import { pressButton, renderApp } from "../support/renderApp";

async function renderCompletedFreeProject() {
  const { ports, moveStagedFiles } = await createEditableProject([
    "lease_v1.docx",
    "lease_v2.docx",
  ]);
  await moveStagedFiles();
  await renderApp(ports);
  return ports;
}

test("New project opens Upgrade after the free project is completed", async () => {
  const ports = await renderCompletedFreeProject();
  const pickDirectory = jest.spyOn(ports.directoryAccess, "pickDirectory");

  await pressButton("New project");

  expect(await screen.findByText("Buy for $9.99")).toBeOnTheScreen();
  expect(screen.getByText("Another project needs Pro")).toBeOnTheScreen();
  expect(pickDirectory).not.toHaveBeenCalled();
});

test("a purchase continues to the new project", async () => {
  const ports = await renderCompletedFreeProject();
  const directory = ports.directoryAccess.addDirectory("Thesis", [
    "thesis_v1.docx",
    "thesis_v2.docx",
  ]);
  ports.directoryAccess.setPicker(async () => directory);
  await pressButton("New project");

  await pressButton("Buy for $9.99");

  await screen.findByRole("button", { name: "Build plan" });
  expect(await ports.database.projects.listSummaries()).toHaveLength(2);
});
