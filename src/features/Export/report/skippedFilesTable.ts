import memoize from "lodash/memoize";
import { describeSkipReason } from "../../../common/translations/describe";
import type { Row, Table } from "../../../domain/audit/report";
import type { SkipReason } from "../../../domain/model/file";
import type { ReportContext } from "./reportContext";
import { createColumn, createParagraph } from "./tableParts";

function* generateRows({ audit, t }: ReportContext): Generator<Row> {
  const describeReason = memoize((reason: SkipReason) =>
    describeSkipReason(t, reason),
  );
  for (const { relativePath, isDirectory, reason } of audit.skippedFiles) {
    const cells = [
      [createParagraph(isDirectory ? `${relativePath}/` : relativePath)],
      [createParagraph(describeReason(reason))],
    ];
    yield { kind: "cells", cells };
  }
}

export function createSkippedFilesTable(context: ReportContext): Table {
  const {
    audit,
    t,
    labels: { columns },
  } = context;
  return {
    title: t("audit.skipped.title"),
    description: t("audit.skipped.description"),
    columns: [
      createColumn(columns.path, 0.65),
      createColumn(columns.reason, 0.35),
    ],
    rows: generateRows(context),
    rowCount: audit.skippedFiles.length,
  };
}
