import memoize from "lodash/memoize";
import { describeMoveError } from "../../../common/translations/describe";
import type { Row, Table } from "../../../domain/audit/report";
import type { ReportContext } from "./reportContext";
import {
  createParagraph,
  createTable,
  createTimeCell,
  MOVE_STATE_TONES,
} from "./tableParts";

function* generateRows({
  audit,
  t,
  labels,
  formatter,
}: ReportContext): Generator<Row> {
  // Batches are numbered in the order in which they first appear.
  let batchCount = 0;
  const getBatchTitle = memoize<(batchId: string) => string>(() =>
    t("audit.history.batch", { number: ++batchCount }),
  );
  let previousBatchId: string | null = null;

  for (const record of audit.moveRecords) {
    if (record.batchId !== previousBatchId) {
      yield { kind: "group", title: getBatchTitle(record.batchId), detail: "" };
      previousBatchId = record.batchId;
    }
    const { state, error } = record;
    const pathsCell = [
      createParagraph(record.fromPath),
      createParagraph(record.toPath, "body", "neutral"),
      createParagraph(record.sha256, "hash"),
    ];
    const tone = MOVE_STATE_TONES[state];
    if (error) {
      pathsCell.push(
        createParagraph(describeMoveError(t, error), "detail", tone),
      );
    }
    const cells = [
      createTimeCell(record.at),
      pathsCell,
      [createParagraph(formatter.formatCount(record.sizeBytes))],
      [createParagraph(labels.moveStates[state], "strong", tone)],
    ];
    yield { kind: "cells", cells };
  }
}

export function createHistoryTable(context: ReportContext): Table {
  return createTable(
    context,
    "history",
    [
      ["time", 0.175],
      ["paths", 0.52],
      ["size", 0.125, "right"],
      ["result", 0.18],
    ],
    { rows: generateRows(context), rowCount: context.audit.moveRecords.length },
  );
}
