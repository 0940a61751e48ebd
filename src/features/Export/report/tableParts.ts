import {
  formatLocalTime,
  formatUtcOffset,
} from "../../../domain/audit/localTime";
import type {
  Column,
  Paragraph,
  Table,
  Tone,
} from "../../../domain/audit/report";
import type { MoveState } from "../../../domain/model/move";
import type { Timestamp } from "../../../domain/model/project";
import type { ReportContext } from "./reportContext";

export const MOVE_STATE_TONES: Record<MoveState, Tone> = {
  moved: "info",
  restored: "success",
  failed: "error",
  restoreBlocked: "warning",
};

type Section =
  "families" | "otherFiles" | "corrections" | "history" | "skipped";

type ColumnDefinition = [
  titleKey: keyof ReportContext["labels"]["columns"],
  widthRatio: number,
  alignment?: Column["alignment"],
];

export function createTable(
  { t, labels }: ReportContext,
  section: Section,
  columns: ColumnDefinition[],
  content: Pick<Table, "rows" | "rowCount">,
): Table {
  return {
    ...content,
    title: t(`audit.${section}.title`),
    description: t(`audit.${section}.description`),
    columns: columns.map(([titleKey, widthRatio, alignment = "left"]) => ({
      title: labels.columns[titleKey],
      widthRatio,
      alignment,
    })),
  };
}

export function createParagraph(
  text: string,
  style: Paragraph["style"] = "body",
  tone?: Tone,
): Paragraph {
  return { text, style, tone };
}

export function createTimeCell(timestamp: Timestamp): Paragraph[] {
  return [
    createParagraph(formatLocalTime(timestamp)),
    createParagraph(formatUtcOffset(timestamp), "detail"),
  ];
}
