// The PDF's content as translated text, independent of fonts and page layout.

export type Tone = "neutral" | "success" | "info" | "warning" | "error";

export interface Paragraph {
  text: string;
  style: "body" | "strong" | "detail" | "hash";
  /** Colours the text. Without it, `style` decides. */
  tone?: Tone;
}

export interface Column {
  title: string;
  /** The column's share of the table width, from 0 to 1. */
  widthRatio: number;
  alignment: "left" | "right";
}

export type Row =
  | { kind: "cells"; cells: Paragraph[][] }
  /** Heads the rows that follow, and repeats when they continue on a new page. */
  | { kind: "group"; title: string; detail: string };

export interface Table {
  title: string;
  description: string;
  columns: Column[];
  /** Lazy, so that 20,000 rows are never in memory together. Iterable once. */
  rows: Iterable<Row>;
  /** The number of "cells" rows. */
  rowCount: number;
}

export interface LabelledValue {
  label: string;
  value: string;
}

export interface Report {
  language: string;
  createdAt: number;
  title: string;
  projectName: string;
  facts: LabelledValue[];
  figures: (LabelledValue & { detail: string })[];
  disclaimer: LabelledValue;
  notesTitle: string;
  notes: LabelledValue[];
  contentsTitle: string;
  tables: Table[];
  footer: string;
  continuedLabel: string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}
