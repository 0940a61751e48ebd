import {
  formatLocalTime,
  formatUtcOffset,
} from "../../../domain/audit/localTime";
import type { Column, Paragraph, Tone } from "../../../domain/audit/report";
import type { MoveState } from "../../../domain/model/move";
import type { Timestamp } from "../../../domain/model/project";

export const MOVE_STATE_TONES: Record<MoveState, Tone> = {
  moved: "info",
  restored: "success",
  failed: "error",
  restoreBlocked: "warning",
};

export function createColumn(
  title: string,
  widthRatio: number,
  alignment: Column["alignment"] = "left",
): Column {
  return { title, widthRatio, alignment };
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
