import memoize from "lodash/memoize";
import { describeSkipReason } from "../../../common/translations/describe";
import type { Row, Table } from "../../../domain/audit/report";
import type { SkipReason } from "../../../domain/model/file";
import type { ReportContext } from "./reportContext";
import { createParagraph, createTable } from "./tableParts";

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
  return createTable(
    context,
    "skipped",
    [
      ["path", 0.65],
      ["reason", 0.35],
    ],
    {
      rows: generateRows(context),
      rowCount: context.audit.skippedFiles.length,
    },
  );
}
