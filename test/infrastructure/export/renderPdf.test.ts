import range from "lodash/range";
import { loadAudit } from "../../../src/application/export/loadAudit";
import type { Audit } from "../../../src/domain/audit/audit";
import { createAuditText } from "../../../src/features/Export/createAuditText";
import {
  MARGIN,
  PAGE_WIDTH,
} from "../../../src/infrastructure/export/pdf/pdfTheme";
import { createFakeExportPorts } from "../../fakes/export";
import {
  applyDefaultPlan,
  createProjectAudit,
} from "../../support/createProjectAudit";
import { createScannedProject } from "../../support/createScannedProject";
import {
  joinPdfText,
  parsePdfPages,
  removeWhitespace,
} from "../../support/parseExports";

const VERSIONS = ["Leases/lease v1.docx", "Leases/lease v2.docx"];

async function renderAudit(audit: Audit, locale = "en") {
  const ports = createFakeExportPorts();
  const bytes = await ports.renderPdf(
    createAuditText(locale).buildReport(audit),
    {},
  );
  const pages = parsePdfPages(bytes);
  return {
    bytes,
    pages,
    coverText: joinPdfText(pages[0]!),
    tableText: joinPdfText(pages.slice(1).flat()),
    loadedFontNames: ports.loadedFontNames,
  };
}

async function renderFiles(paths: string[], locale?: string) {
  return renderAudit(await createProjectAudit(paths), locale);
}

function expectText(pdfText: string, expectedText: string) {
  expect(pdfText).toContain(removeWhitespace(expectedText));
}

describe("content", () => {
  test.each(["en", "es", "de", "fr"])(
    "the cover has the whole disclaimer in %s",
    async (locale) => {
      const { coverText } = await renderFiles(VERSIONS, locale);

      expectText(coverText, createAuditText(locale).disclaimer);
    },
  );

  test("a staged file that has not moved reads “planned to move”", async () => {
    const { tableText } = await renderFiles(VERSIONS);

    expectText(tableText, "Staged planned to move");
  });

  test("a move has its UTC offset, both paths and its hash", async () => {
    const project = await createScannedProject(VERSIONS);
    await applyDefaultPlan(project);
    const audit = await loadAudit(project.ports, project.projectId);

    const { tableText } = await renderAudit(audit);

    const { sha256 } = audit.moveRecords[0]!;
    expect(tableText).toMatch(
      new RegExp(
        `UTC[+-]\\d\\d:\\d\\dLeases/leasev1.docxReview/Leases/leasev1.docx${sha256}`,
      ),
    );
  });
});

describe("characters", () => {
  test.each([
    "Résumé Nguyễn (a\\b).txt",
    "Σύμβαση μίσθωσης.txt",
    "Договор аренды.txt",
    "租赁合同.txt",
    "業務委託契約書ガイド.txt",
  ])("prints %s from its decomposed form", async (name) => {
    const { tableText } = await renderFiles([name.normalize("NFD")]);

    expectText(tableText, name);
  });

  test.each([
    ["an emoji", "a🎉.txt", "a[U+1F389].txt"],
    ["a line break", "a\nb.txt", "a[U+000A]b.txt"],
    ["Arabic", "عقد v1.txt", "[U+0639][U+0642][U+062F] v1.txt"],
    ["Devanagari, which needs shaping", "कि.txt", "[U+0915][U+093F].txt"],
    ["a direction override", "a\u202Eb.txt", "a[U+202E]b.txt"],
  ])("prints %s as code points", async (_, name, expectedText) => {
    const { tableText } = await renderFiles([name]);

    expectText(tableText, expectedText);
  });

  test("does not load the large font for names that do not need it", async () => {
    const { loadedFontNames } = await renderFiles(["Договор 🎉.txt"]);

    expect(loadedFontNames).toEqual(["regular", "semibold"]);
  });

  test("loads the large font for a Chinese project name", async () => {
    const audit = await createProjectAudit(VERSIONS);

    const { coverText } = await renderAudit({
      ...audit,
      project: { ...audit.project, name: "合同" },
    });

    expectText(coverText, "Cleanup audit 合同");
  });

  test("embeds only the glyphs that it uses", async () => {
    const { bytes } = await renderFiles(["租赁合同.txt"]);

    expect(bytes.length).toBeLessThan(100_000);
  });
});

describe("pages", () => {
  const manyVersions = range(1, 80).map((version) => `lease v${version}.docx`);

  test("every page has its number and the page count", async () => {
    const { pages } = await renderFiles(manyVersions);

    pages.forEach((page, index) =>
      expectText(joinPdfText(page), `Page ${index + 1} of ${pages.length}`),
    );
  });

  test("a new page repeats the table header and the family", async () => {
    const { pages } = await renderFiles(manyVersions);

    expectText(
      joinPdfText(pages[2]!),
      "Reasons Role and state lease continued",
    );
  });

  test("a path taller than a page stays inside the margins", async () => {
    const directoryName = "م".repeat(120);

    const { pages } = await renderFiles([
      `${directoryName}/`.repeat(5) + "a.txt",
    ]);

    const itemsOutside = pages
      .flat()
      .filter(
        ({ right, baseline }) =>
          right > PAGE_WIDTH - MARGIN + 1 || baseline < 20,
      );
    expect(itemsOutside).toEqual([]);
  });

  test("a path taller than a page loses no character", async () => {
    const directoryName = "م".repeat(120);

    const { tableText } = await renderFiles([
      `${directoryName}/`.repeat(5) + "a.txt",
    ]);

    expect(tableText.match(/\[U\+0645\]/g)).toHaveLength(600);
  });
});
