import partition from "lodash/partition";
import {
  formatLocalTime,
  formatUtcOffset,
} from "../../../domain/audit/localTime";
import type { LabelledValue, Report } from "../../../domain/audit/report";
import { summarizeAudit } from "../../../domain/audit/summarizeAudit";
import { createCorrectionsTable } from "./correctionsTable";
import { createFamiliesTable, createOtherFilesTable } from "./fileTables";
import { createHistoryTable } from "./historyTable";
import type { ReportContext } from "./reportContext";
import { createSkippedFilesTable } from "./skippedFilesTable";

const NOTE_KEYS = ["roles", "review", "scores", "hashes", "names"] as const;

function listFacts(
  { audit, t, formatter }: ReportContext,
  familyCount: number,
): LabelledValue[] {
  const { project, generatedAt } = audit;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return [
    { label: t("audit.facts.directory"), value: project.directoryDisplayName },
    {
      label: t("audit.facts.scannedAt"),
      value:
        project.scannedAt === null
          ? t("audit.facts.notScanned")
          : formatLocalTime(project.scannedAt),
    },
    {
      label: t("audit.facts.generatedAt"),
      value: formatLocalTime(generatedAt),
    },
    {
      label: t("audit.facts.timeZone"),
      value: `${timeZone} (${formatUtcOffset(generatedAt)})`,
    },
    {
      label: t("audit.facts.records"),
      value: t("audit.facts.recordCounts", {
        families: formatter.formatCount(familyCount),
        corrections: formatter.formatCount(audit.corrections.length),
        moves: formatter.formatCount(audit.moveRecords.length),
        skipped: formatter.formatCount(audit.skippedFiles.length),
      }),
    },
  ];
}

function listFigures({
  audit,
  t,
  formatter,
}: ReportContext): Report["figures"] {
  const summary = summarizeAudit(audit);
  const keys: (keyof typeof summary)[] = [
    "total",
    "kept",
    "inReview",
    "plannedToMove",
  ];
  if (summary.missing.fileCount > 0) keys.push("missing");
  return keys.map((key) => ({
    label: t(`audit.figures.${key}`),
    value: formatter.formatCount(summary[key].fileCount),
    detail: formatter.formatBytes(summary[key].sizeBytes),
  }));
}

/** Words the audit for the PDF. A table without rows is left out. */
export function buildReport(context: ReportContext): Report {
  const { audit, text, t } = context;
  const [versionFamilies, otherFamilies] = partition(
    audit.families,
    ({ family, files }) => family !== null && files.length > 1,
  );
  const tables = [
    createFamiliesTable(context, versionFamilies),
    createOtherFilesTable(context, otherFamilies),
    createCorrectionsTable(context),
    createHistoryTable(context),
    createSkippedFilesTable(context),
  ];
  return {
    language: text.language,
    createdAt: audit.generatedAt,
    title: t("audit.title"),
    projectName: audit.project.name,
    facts: listFacts(context, versionFamilies.length),
    figures: listFigures(context),
    disclaimer: { label: t("audit.disclaimerTitle"), value: text.disclaimer },
    notesTitle: t("audit.notesTitle"),
    notes: NOTE_KEYS.map((key) => ({
      label: t(`audit.notes.${key}.label`),
      value: t(`audit.notes.${key}.text`),
    })),
    contentsTitle: t("audit.contentsTitle"),
    tables: tables.filter(({ rowCount }) => rowCount > 0),
    footer: [t("common.appName"), t("audit.title"), audit.project.name].join(
      " · ",
    ),
    continuedLabel: t("audit.continued"),
    formatPageNumber: (pageNumber, pageCount) =>
      t("audit.pageNumber", { pageNumber, pageCount }),
  };
}
