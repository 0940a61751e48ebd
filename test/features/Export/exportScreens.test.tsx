import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";
import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import {
  createDraftProject,
  createScannedProject,
} from "../../support/createScannedProject";
import { createTestPorts } from "../../support/createTestPorts";
import { openExport } from "../../support/exportSteps";
import {
  pressButton,
  pressControl,
  renderApp,
  renderScannedApp,
} from "../../support/renderApp";

const FILES = ["lease v1.docx", "lease v2.docx"];
const FREE_PROJECT_NOTICE = /^Exporting uses your free project/;

async function renderExportScreen() {
  const app = await renderScannedApp(FILES);
  await openExport();
  return app;
}

async function exportCsv() {
  await pressControl("checkbox", /^PDF/);
  await pressControl("checkbox", /^JSON/);
  await pressButton("Export and share");
}

describe("Export", () => {
  test("says beforehand that an export uses the free project", async () => {
    await renderExportScreen();

    expect(screen.getByText(FREE_PROJECT_NOTICE)).toBeOnTheScreen();
  });

  test("drops the notice once the free project is used", async () => {
    await renderExportScreen();

    await exportCsv();
    await pressButton("Done");

    await screen.findByText("Earlier exports");
    expect(screen.queryByText(FREE_PROJECT_NOTICE)).toBeNull();
  });

  test("shares a single format as it is", async () => {
    const { ports } = await renderExportScreen();

    await exportCsv();

    await screen.findByText("Your audit is ready");
    await waitFor(() =>
      expect(ports.exports.sharedFiles).toMatchObject([
        { mimeType: "text/csv" },
      ]),
    );
  });

  test("cannot export without a format", async () => {
    await renderExportScreen();

    for (const name of [/^PDF/, /^CSV/, /^JSON/])
      await pressControl("checkbox", name);

    expect(
      screen.getByRole("button", { name: "Export and share" }),
    ).toBeDisabled();
  });

  test("shares an earlier export again", async () => {
    const { ports } = await renderExportScreen();
    await exportCsv();
    await pressButton("Done");

    await pressButton(/^Share again: /);

    const { sharedFiles } = ports.exports;
    await waitFor(() =>
      expect(sharedFiles).toEqual([sharedFiles[0], sharedFiles[0]]),
    );
  });

  test("Cancel returns to the formats and shares nothing", async () => {
    const { ports } = await renderExportScreen();
    ports.exports.storage.setFault("stalled");
    await exportCsv();

    await pressButton("Cancel");
    await act(() => ports.exports.storage.setFault(null));

    await screen.findByText("Export cancelled. Nothing was saved.");
    expect(ports.exports.sharedFiles).toEqual([]);
  });

  test("a failed export can be tried again", async () => {
    const { ports } = await renderExportScreen();
    ports.exports.storage.setFault("storageFull");
    await exportCsv();
    await screen.findByText(/^The storage is full/);
    ports.exports.storage.setFault(null);

    await pressButton("Try again");

    expect(await screen.findByText("Your audit is ready")).toBeOnTheScreen();
  });

  test("writes the audit in the app's language", async () => {
    const { ports } = await createScannedProject(FILES);
    await renderApp(ports, { getDeviceLocales: () => ["de-DE"] });
    await pressButton(/^Documents, /);
    await screen.findByRole("button", { name: "Plan erstellen" });
    await pressButton("Weitere Aktionen");
    await pressButton(/^Protokoll exportieren/);

    await pressButton("Exportieren und teilen");

    await waitFor(() => expect(ports.exports.sharedFiles).toHaveLength(1));
    const entries = Object.values(
      unzipSync(ports.exports.sharedFiles[0]!.bytes),
    );
    expect(strFromU8(entries[1]!)).toContain("höchste Version v2");
  });
});

describe("PDF preview", () => {
  test("shows the rendered PDF with its page number", async () => {
    await renderExportScreen();

    await pressButton(/^Preview the PDF/);
    await fireEvent(await screen.findByTestId("pdf-view"), "pageChange", 2, 3);

    expect(screen.getByText("Page 2 of 3")).toBeOnTheScreen();
  });

  test("opens the picked PDF", async () => {
    const { ports } = await renderExportScreen();
    ports.exports.pickedPdfUri = "file:///cache/audit.pdf";

    await pressButton(/^Open a saved audit/);

    expect(await screen.findByTestId("pdf-view")).toHaveProp(
      "uri",
      "file:///cache/audit.pdf",
    );
  });

  test("explains a PDF that does not open", async () => {
    const { ports } = await renderExportScreen();
    ports.exports.pickedPdfUri = "file:///cache/damaged.pdf";
    await pressButton(/^Open a saved audit/);

    await fireEvent(await screen.findByTestId("pdf-view"), "error");

    expect(screen.getByText("This PDF won’t open")).toBeOnTheScreen();
  });
});

describe("Batch export", () => {
  async function createProPorts() {
    const ports = await createTestPorts();
    await saveEntitlement(ports, "transaction-1");
    return ports;
  }

  test("packs only the selected projects into the zip", async () => {
    const ports = await createProPorts();
    for (const name of ["Leases", "Taxes", "Thesis"])
      await createScannedProject(FILES, { ports, name });
    await renderApp(ports);
    await pressButton("Batch export");

    await pressControl("checkbox", /^Taxes/);
    await pressControl("checkbox", /^PDF/);
    await pressControl("checkbox", /^JSON/);
    await pressButton("Export 2 projects");

    await waitFor(() => expect(ports.exports.sharedFiles).toHaveLength(1));
    expect(
      Object.keys(unzipSync(ports.exports.sharedFiles[0]!.bytes)).sort(),
    ).toEqual([
      expect.stringContaining("Leases"),
      expect.stringContaining("Thesis"),
    ]);
  });

  test("has nothing to export while no project is scanned", async () => {
    const ports = await createProPorts();
    await createDraftProject(FILES, { ports });
    await renderApp(ports);

    await pressButton("Batch export");

    expect(await screen.findByText("Nothing to export yet")).toBeOnTheScreen();
  });
});
