import { getFilePath } from "../../../domain/audit/audit";
import { formatLocalTime } from "../../../domain/audit/localTime";
import type { Row, Table } from "../../../domain/audit/report";
import type { ReportContext } from "./reportContext";
import { createParagraph, createTable, createTimeCell } from "./tableParts";

function* generateRows({ audit, t, labels }: ReportContext): Generator<Row> {
  const labelsByFamilyId = new Map(
    audit.families.map(({ family }) => [family?.id, family?.label]),
  );

  for (const correction of audit.corrections) {
    const { kind, familyId, undoneAt } = correction;
    const changeCell = [createParagraph(labels.corrections[kind], "strong")];
    if (undoneAt !== null) {
      const note = t("audit.corrections.undone", {
        time: formatLocalTime(undoneAt),
      });
      changeCell.push(createParagraph(note, "detail", "warning"));
    }

    const subject =
      getFilePath(audit, correction.toFileId) ??
      correction.directoryPath ??
      (familyId && labelsByFamilyId.get(familyId)) ??
      labels.removedSubject;
    // The picked directory's own path is "".
    const subjectCell = [
      createParagraph(subject || audit.project.directoryDisplayName),
    ];
    const rejectedPath = getFilePath(audit, correction.fromFileId);
    if (kind === "setKeep" && rejectedPath !== null) {
      const note = t("audit.corrections.insteadOf", { path: rejectedPath });
      subjectCell.push(createParagraph(note, "detail"));
    }

    yield {
      kind: "cells",
      cells: [createTimeCell(correction.createdAt), changeCell, subjectCell],
    };
  }
}

export function createCorrectionsTable(context: ReportContext): Table {
  return createTable(
    context,
    "corrections",
    [
      ["time", 0.175],
      ["change", 0.3],
      ["subject", 0.525],
    ],
    { rows: generateRows(context), rowCount: context.audit.corrections.length },
  );
}
