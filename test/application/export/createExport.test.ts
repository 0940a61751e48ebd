import { unzipSync } from "fflate";
import { willUseFreeProject } from "../../../src/application/entitlement/gates";
import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import {
  createExport,
  type ExportProgress,
} from "../../../src/application/export/createExport";
import { createPdfPreview } from "../../../src/application/export/createPdfPreview";
import {
  getExportFilePath,
  shareExport,
} from "../../../src/application/export/shareExport";
import { getProject } from "../../../src/application/projects/getProject";
import { removeProject } from "../../../src/application/projects/removeProject";
import { renameProject } from "../../../src/application/projects/renameProject";
import type { TaskOptions } from "../../../src/application/support/task";
import type { ExportFormat } from "../../../src/domain/model/exportRecord";
import { createAuditText } from "../../../src/features/Export/createAuditText";
import {
  createDraftProject,
  createScannedProject,
  type TestProject,
} from "../../support/createScannedProject";
import { createTestPorts } from "../../support/createTestPorts";

const FILES = ["lease v1.docx", "lease v2.docx"];
const text = createAuditText("en");

function exportProject(
  { ports, projectId }: TestProject,
  formats: ExportFormat[] = ["csv", "json"],
  options?: TaskOptions<ExportProgress>,
) {
  return createExport(
    ports,
    { projectIds: [projectId], formats, text },
    options,
  );
}

async function getExportEffects({ ports, projectId }: TestProject) {
  return {
    status: (await getProject(ports, projectId)).status,
    recordCount: (await ports.database.exportRecords.listAll()).length,
    fileCount: ports.exports.storage.listFilePaths().length,
    isFreeProjectUnused: await willUseFreeProject(ports, projectId),
  };
}

const NO_EFFECTS = {
  status: "scanned",
  recordCount: 0,
  fileCount: 0,
  isFreeProjectUnused: true,
};

describe("one project", () => {
  test("an export is recorded and uses the free project", async () => {
    const project = await createScannedProject(FILES);

    await exportProject(project);

    expect(await getExportEffects(project)).toEqual({
      status: "exported",
      recordCount: 1,
      fileCount: 1,
      isFreeProjectUnused: false,
    });
  });

  test.each<[ExportFormat[], string, string]>([
    [["pdf"], ".pdf", "application/pdf"],
    [["csv"], ".csv", "text/csv"],
    [["csv", "json"], ".zip", "application/zip"],
  ])("%p is shared as one %s file", async (formats, extension, mimeType) => {
    const project = await createScannedProject(FILES);

    await shareExport(project.ports, await exportProject(project, formats));

    expect(project.ports.exports.sharedFiles).toMatchObject([
      { name: expect.stringContaining(extension), mimeType },
    ]);
  });

  test("needs no access to the directory", async () => {
    const project = await createScannedProject(FILES);
    project.directory.revokeAccess();

    await expect(exportProject(project)).resolves.toBeDefined();
  });

  test("a draft stays a draft", async () => {
    const project = await createDraftProject(FILES);

    await exportProject(project, ["pdf"]);

    expect(await getExportEffects(project)).toMatchObject({
      status: "draft",
      isFreeProjectUnused: true,
    });
  });

  test("rejects a request without a format", async () => {
    const project = await createScannedProject(FILES);

    await expect(exportProject(project, [])).rejects.toThrow(RangeError);
  });

  test("sharing an export whose file has gone says so", async () => {
    const project = await createScannedProject(FILES);
    const record = await exportProject(project);
    await project.ports.exports.storage.removeDirectory(record.id);

    await expect(shareExport(project.ports, record)).rejects.toMatchObject({
      code: "exportMissing",
    });
  });

  test("removing the project removes its exports and its preview", async () => {
    const project = await createScannedProject(FILES);
    const { ports, projectId } = project;
    await exportProject(project);
    await createPdfPreview(ports, projectId, text);

    await removeProject(ports, projectId);

    expect(ports.exports.storage.listFilePaths()).toEqual([]);
  });

  test("removing the project removes the copy that was shared", async () => {
    const project = await createScannedProject(FILES);
    const { ports, projectId } = project;
    await shareExport(ports, await exportProject(project));

    await removeProject(ports, projectId);

    expect(ports.exports.hasCachedCopy).toBe(false);
  });

  test("a preview is no export", async () => {
    const project = await createScannedProject(FILES);

    await createPdfPreview(project.ports, project.projectId, text);

    expect(await getExportEffects(project)).toEqual({
      ...NO_EFFECTS,
      fileCount: 1,
    });
  });
});

describe("an export that does not finish", () => {
  test.each<ExportFormat>(["pdf", "csv", "json"])(
    "a cancel during the %s leaves nothing",
    async (cancelledFormat) => {
      const project = await createScannedProject(FILES);
      const controller = new AbortController();

      const result = exportProject(project, ["pdf", "csv", "json"], {
        signal: controller.signal,
        onProgress: ({ format }) =>
          format === cancelledFormat && controller.abort(),
      });

      await expect(result).rejects.toMatchObject({ code: "cancelled" });
      expect(await getExportEffects(project)).toEqual(NO_EFFECTS);
    },
  );

  test("a failed zip leaves nothing", async () => {
    const project = await createScannedProject(FILES);
    jest
      .spyOn(project.ports.exports.storage, "zipDirectory")
      .mockRejectedValue(new Error("ERR_ZIP"));

    await expect(exportProject(project)).rejects.toMatchObject({
      code: "exportFailed",
    });
    expect(await getExportEffects(project)).toEqual(NO_EFFECTS);
  });

  test("a failure of secure storage leaves nothing", async () => {
    const project = await createScannedProject(FILES);
    jest
      .spyOn(project.ports.secureStorage, "setItem")
      .mockRejectedValue(new Error("locked"));

    await expect(exportProject(project)).rejects.toMatchObject({
      code: "exportFailed",
    });
    expect(await getExportEffects(project)).toEqual(NO_EFFECTS);
  });

  test("a failure lets the screen sleep again", async () => {
    const project = await createScannedProject(FILES);
    project.ports.exports.storage.setFault("storageFull");

    await expect(exportProject(project)).rejects.toThrow();

    expect(project.ports.activeKeepAwakeTags.size).toBe(0);
  });

  test("the next export removes what a killed one left", async () => {
    const project = await createScannedProject(FILES);
    const { storage } = project.ports.exports;
    await storage.appendToFile("killed/partial.csv", "project,");

    const record = await exportProject(project);

    expect(storage.listFilePaths()).toEqual([getExportFilePath(record)]);
  });
});

describe("several projects", () => {
  async function createProjects(names: string[]) {
    const ports = await createTestPorts();
    await saveEntitlement(ports, "transaction-1");
    const projectIds: string[] = [];
    for (const [index, name] of names.entries()) {
      const { projectId } = await createScannedProject(FILES, {
        ports,
        name: `Directory ${index}`,
      });
      await renameProject(ports, projectId, name);
      projectIds.push(projectId);
    }
    return { ports, projectIds };
  }

  test("equal and unsafe names give distinct, safe zip entries", async () => {
    const { ports, projectIds } = await createProjects([
      "Taxes",
      "taxes",
      "../../Taxes/",
    ]);

    const record = await createExport(ports, {
      projectIds,
      formats: ["csv"],
      text,
    });

    const zipBytes = ports.exports.storage.readFile(getExportFilePath(record));
    expect(Object.keys(unzipSync(zipBytes))).toEqual([
      expect.stringMatching(/^Audit - Taxes - [\d-]+\.csv$/),
      expect.stringMatching(/^Audit - taxes - [\d-]+ \(2\)\.csv$/),
      expect.stringMatching(/^Audit - Taxes - [\d-]+ \(3\)\.csv$/),
    ]);
  });

  test("every project becomes exported", async () => {
    const { ports, projectIds } = await createProjects(["Taxes", "Leases"]);

    await createExport(ports, { projectIds, formats: ["csv"], text });

    expect(await ports.database.projects.listSummaries()).toMatchObject([
      { status: "exported" },
      { status: "exported" },
    ]);
  });

  test("progress never goes back", async () => {
    const { ports, projectIds } = await createProjects(["Taxes", "Leases"]);
    const fractions: number[] = [];

    await createExport(
      ports,
      { projectIds, formats: ["pdf", "csv"], text },
      { onProgress: ({ fraction }) => fractions.push(fraction) },
    );

    expect(fractions).toEqual(
      [...fractions].sort((left, right) => left - right),
    );
  });

  test("a batch needs Pro", async () => {
    const { ports, projectId } = await createScannedProject(FILES);

    const result = createExport(ports, {
      projectIds: [projectId, "other"],
      formats: ["csv"],
      text,
    });

    await expect(result).rejects.toMatchObject({ code: "proRequired" });
  });
});
