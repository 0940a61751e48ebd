import { screen } from "@testing-library/react-native";
import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import { loadSettings } from "../../../src/application/settings/settings";
import { darkPalette } from "../../../src/common/theme/palettes";
import { createEditableProject } from "../../support/createEditableProject";
import { createTestPorts, type TestPorts } from "../../support/createTestPorts";
import { pressButton, pressControl, renderApp } from "../../support/renderApp";

const VERSIONS = ["lease_v1.docx", "lease_v2.docx"];

async function renderSettings(existingPorts?: TestPorts) {
  const ports = existingPorts ?? (await createTestPorts());
  await renderApp(ports, { appVersion: "2.3.4" });
  await pressButton("Settings");
  return ports;
}

test("shows the privacy note and the app's version", async () => {
  await renderSettings();

  expect(await screen.findByText(/No account, ads/)).toBeOnTheScreen();
  expect(screen.getByText("Sheaf 2.3.4")).toBeOnTheScreen();
});

test.each([
  ["Español", "Ajustes"],
  ["Deutsch", "Einstellungen"],
  ["Français", "Réglages"],
])("switches to %s at once", async (languageName, title) => {
  await renderSettings();
  await pressButton(/^Language, /);

  await pressControl("radio", languageName);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("switches to the dark appearance at once", async () => {
  await renderSettings();
  await pressButton(/^Appearance, /);

  await pressControl("radio", "Dark");

  await screen.findByRole("button", { name: "Appearance, Dark" });
  expect(screen.getByText("Settings")).toHaveStyle({ color: darkPalette.text });
});

test("reports a failed save and keeps the earlier setting", async () => {
  const ports = await renderSettings();
  jest.spyOn(ports.settingsStorage, "setItem").mockRejectedValue(new Error());
  await pressButton(/^Appearance, /);

  await pressControl("radio", "Dark");

  expect(await screen.findByText(/Something unexpected/)).toBeOnTheScreen();
  expect(screen.queryByText("Dark")).toBeNull();
});

test("says why a restore failed", async () => {
  const { billing } = await renderSettings();
  billing.setOutcome("offline");

  await pressButton(/^Restore purchases/);

  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
});

describe("decision memory", () => {
  async function renderLearnedWeights() {
    const { ports, editFile } = await createEditableProject([
      "lease_final.pdf",
      "lease_signed.pdf",
    ]);
    await saveEntitlement(ports, "order-1");
    await editFile("setKeep", "lease_final.pdf");
    await renderSettings(ports);
    await screen.findByText("final +2");
    return ports;
  }

  test("lists the learned weights", async () => {
    await renderLearnedWeights();

    expect(screen.getByText("signed −2")).toBeOnTheScreen();
  });

  test("names the markers in the chosen language", async () => {
    await renderLearnedWeights();
    await pressButton(/^Language, /);

    await pressControl("radio", "Deutsch");

    expect(await screen.findByText("unterschrieben −2")).toBeOnTheScreen();
  });

  test("hides the weights when it is turned off", async () => {
    const ports = await renderLearnedWeights();

    await pressControl("switch", /^Learn from my choices/);

    await screen.findByRole("switch", { checked: false });
    expect(screen.queryByText("final +2")).toBeNull();
    expect((await loadSettings(ports)).isMemoryEnabled).toBe(false);
  });

  test("clears the weights after a confirmation", async () => {
    await renderLearnedWeights();
    await pressButton(/^Clear memory, /);

    await pressButton("Clear");

    expect(await screen.findByText(/Nothing learned yet/)).toBeOnTheScreen();
  });

  test("keeps the weights when clearing is cancelled", async () => {
    const { database } = await renderLearnedWeights();
    await pressButton(/^Clear memory, /);

    await pressButton("Cancel");

    expect(await database.memoryWeights.listAll()).toHaveLength(2);
  });
});

describe("Remove project", () => {
  async function renderConfirmation({ hasStagedFiles = false } = {}) {
    const project = await createEditableProject(VERSIONS);
    if (hasStagedFiles) await project.moveStagedFiles();
    await renderSettings(project.ports);
    await pressButton(/^Remove project, /);
    await pressButton(/^Documents, /);
    await screen.findByText("Remove “Documents”?");
    return project;
  }

  test("removes the record and no file", async () => {
    const { ports, directory } = await renderConfirmation();

    await pressButton("Remove");

    expect(await screen.findByText("You have no projects")).toBeOnTheScreen();
    expect(await ports.database.projects.listSummaries()).toEqual([]);
    expect(directory.listFilePaths()).toEqual(VERSIONS);
  });

  test("keeps the project on Cancel", async () => {
    const { ports } = await renderConfirmation();

    await pressButton("Cancel");

    expect(await ports.database.projects.listSummaries()).toHaveLength(1);
  });

  test("warns about files in Review and the used free project", async () => {
    await renderConfirmation({ hasStagedFiles: true });

    expect(await screen.findByText(/does not renew/)).toBeOnTheScreen();
    expect(screen.getByText(/1 file is still in Review/)).toBeOnTheScreen();
  });

  test.each([
    ["Restore files first", "History"],
    ["Export the audit first", "Export audit"],
  ])("%s opens %s and keeps the project", async (label, title) => {
    const { ports } = await renderConfirmation({ hasStagedFiles: true });

    await pressButton(label);

    expect(await screen.findByRole("heading", { name: title })).toBeVisible();
    expect(await ports.database.projects.listSummaries()).toHaveLength(1);
  });
});
