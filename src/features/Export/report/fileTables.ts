import memoize from "lodash/memoize";
import {
  type AuditFamily,
  getFilePath,
  getLatestMoveRecord,
  sortMembers,
} from "../../../domain/audit/audit";

import { formatLocalDate } from "../../../domain/audit/localTime";
import type { Paragraph, Row, Table } from "../../../domain/audit/report";
import type { Family } from "../../../domain/model/family";
import type { FileEntry } from "../../../domain/model/file";
import type { ReportContext } from "./reportContext";
import { createParagraph, createTable, MOVE_STATE_TONES } from "./tableParts";

function createFileCell(file: FileEntry): Paragraph[] {
  return [
    createParagraph(file.relativePath),
    createParagraph(file.sha256, "hash"),
  ];
}

function createSizeCell(
  { formatter }: ReportContext,
  file: FileEntry,
): Paragraph[] {
  const size = createParagraph(formatter.formatCount(file.sizeBytes));
  if (file.modifiedAt === null) return [size];
  return [size, createParagraph(formatLocalDate(file.modifiedAt), "detail")];
}

/** The role, then what has happened to the file. */
function createStatusCell(
  { audit, labels }: ReportContext,
  file: FileEntry,
): Paragraph[] {
  const roleTone = file.role === "staged" ? undefined : "success";
  const cell = [createParagraph(labels.roles[file.role], "strong", roleTone)];
  const state = getLatestMoveRecord(audit, file.id)?.state;
  if (state) {
    cell.push(
      createParagraph(
        labels.moveStates[state],
        "detail",
        MOVE_STATE_TONES[state],
      ),
    );
  }
  if (file.location === "missing") {
    cell.push(createParagraph(labels.missing, "detail", "error"));
  } else if (file.location === "original" && file.role === "staged") {
    cell.push(createParagraph(labels.plannedToMove, "detail"));
  }
  return cell;
}

function createReasonsCell(
  { audit, text, labels, formatter }: ReportContext,
  family: Family,
  file: FileEntry,
): Paragraph[] {
  const cell = file.reasons.map((reason) =>
    createParagraph(
      `${formatter.formatPoints(reason.points)} ${text.describeScoreReason(reason)}`,
      "detail",
    ),
  );
  const notes: string[] = [];
  if (file.retentionReason !== null) {
    notes.push(
      `${labels.keptBecause} ${text.describeRetentionReason(file.retentionReason)}`,
    );
  }
  const supersedingPath = getFilePath(audit, file.supersededByFileId);
  if (file.supersededByFileId === family.keepFileId) {
    notes.push(labels.supersededByKeep);
  } else if (supersedingPath !== null) {
    notes.push(`${labels.supersededBy} ${supersedingPath}`);
  }
  if (family.userEdited && file.id === family.suggestedKeepFileId) {
    notes.push(labels.suggestedKeep);
  }
  if (file.choice?.role) notes.push(labels.userChoice);
  for (const note of notes) cell.push(createParagraph(note, "detail", "info"));
  return cell;
}

function* generateFamilyRows(
  context: ReportContext,
  families: AuditFamily[],
): Generator<Row> {
  const { t, labels, formatter } = context;
  const describeFileCount = memoize((count: number) =>
    t("common.fileCount", { count }),
  );
  for (const { family, files } of families) {
    if (family === null) continue;
    const details = [
      describeFileCount(files.length),
      labels.confidence[family.confidence],
    ];
    if (family.userEdited) details.push(labels.userEdited);
    yield { kind: "group", title: family.label, detail: details.join(" · ") };
    for (const file of sortMembers(files)) {
      const cells = [
        createFileCell(file),
        createSizeCell(context, file),
        [createParagraph(formatter.formatScore(file.score))],
        createReasonsCell(context, family, file),
        createStatusCell(context, file),
      ];
      yield { kind: "cells", cells };
    }
  }
}

function* generateOtherFileRows(
  context: ReportContext,
  families: AuditFamily[],
): Generator<Row> {
  for (const { files } of families) {
    for (const file of files) {
      const cells = [
        createFileCell(file),
        createSizeCell(context, file),
        createStatusCell(context, file),
      ];
      yield { kind: "cells", cells };
    }
  }
}

function countFiles(families: AuditFamily[]): number {
  return families.reduce((count, { files }) => count + files.length, 0);
}

export function createFamiliesTable(
  context: ReportContext,
  families: AuditFamily[],
): Table {
  return createTable(
    context,
    "families",
    [
      ["file", 0.455],
      ["sizeAndDate", 0.12, "right"],
      ["score", 0.073, "right"],
      ["reasons", 0.202],
      ["status", 0.15],
    ],
    {
      rows: generateFamilyRows(context, families),
      rowCount: countFiles(families),
    },
  );
}

export function createOtherFilesTable(
  context: ReportContext,
  families: AuditFamily[],
): Table {
  return createTable(
    context,
    "otherFiles",
    [
      ["file", 0.73],
      ["sizeAndDate", 0.12, "right"],
      ["status", 0.15],
    ],
    {
      rows: generateOtherFileRows(context, families),
      rowCount: countFiles(families),
    },
  );
}
