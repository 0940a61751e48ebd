import { screen } from "@testing-library/react-native";
import { restoreFiles } from "../../src/application/moves/restoreFiles";
import { applyDefaultPlan } from "../support/createProjectAudit";
import { createScannedProject } from "../support/createScannedProject";
import { exportAllFormats, openExport } from "../support/exportSteps";
import { parsePdfFiles } from "../support/parsePdfFiles";
import { openProject, renderApp } from "../support/renderApp";

const MOVE_STATES_BY_PATH = {
  'Deals/"Big", deal v1.docx': "moved",
  'Deals/"Big", deal v2.docx': null,
  "=1+1 v1.xlsx": "restored",
  "=1+1 v2.xlsx": null,
  "two\nlines v1.txt": "failed",
  "two\nlines v2.txt": null,
  "party 🎉 v1.pdf": "moved",
  "party 🎉 v2.pdf": null,
  "合同/契約書 v1.docx": "moved",
  "合同/契約書 v2.docx": null,
  "Договор Σύμβαση.pdf": null,
};

const EXPECTED_FILES = Object.entries(MOVE_STATES_BY_PATH).map(
  ([relativePath, moveState]) => ({
    relativePath,
    // A fake file's content is its path.
    sizeBytes: Buffer.byteLength(relativePath),
    moveState,
  }),
);

async function createAppliedProject() {
  const project = await createScannedProject(Object.keys(MOVE_STATES_BY_PATH));
  const { ports, projectId, directory } = project;
  directory.writeFile("two\nlines v1.txt", "edited after the scan");
  await applyDefaultPlan(project);
  const files = await ports.database.files.listByProject(projectId);
  const fileId = files.find(({ name }) => name === "=1+1 v1.xlsx")!.id;
  await restoreFiles(ports, projectId, { kind: "file", fileId });
  return project;
}

test("the PDF, CSV and JSON list the same files, sizes and move states", async () => {
  const { ports } = await createAppliedProject();
  await renderApp(ports);
  await openProject();
  await screen.findByRole("button", { name: "Build plan" });
  await openExport();

  const { pdfPages, csvRows, jsonRows } = await exportAllFormats(ports);

  const jsonFiles = jsonRows.map(({ relativePath, sizeBytes, moveState }) => ({
    relativePath,
    sizeBytes,
    moveState,
  }));
  const csvFiles = csvRows.map((row) => ({
    relativePath: row.relativePath,
    sizeBytes: Number(row.sizeBytes),
    moveState: row.moveState || null,
  }));
  for (const files of [jsonFiles, csvFiles, parsePdfFiles(pdfPages)]) {
    expect(new Set(files)).toEqual(new Set(EXPECTED_FILES));
  }
});
