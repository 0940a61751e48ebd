import type { ScannedFile } from "../model/file";
import { getParentPath } from "../paths";
import { normalizeText } from "./normalizeText";

const MARKERS = [
  "draft",
  "final",
  "signed",
  "executed",
  "approved",
  "copy",
  "old",
];
const VERSION_PATTERN = /^(?:v|rev)(\d+)$/;

export interface ParsedFile<F extends ScannedFile = ScannedFile> {
  file: F;
  tokens: string[];
  markers: string[];
  version: number | null;
  stemKey: string;
  documentKey: string;
}

export function parseFile<F extends ScannedFile>(file: F): ParsedFile<F> {
  const tokens = normalizeText(file.name).split(" ");
  const stem = tokens.filter(
    (token) => !MARKERS.includes(token) && !VERSION_PATTERN.test(token),
  );
  const version = tokens.find((token) => VERSION_PATTERN.test(token));
  return {
    file,
    tokens: stem.slice(0, -1),
    markers: tokens.filter((token) => MARKERS.includes(token)),
    version: version ? Number(version.replace(VERSION_PATTERN, "$1")) : null,
    stemKey: stem.filter((token) => !/^\d+$/.test(token)).join(" "),
    documentKey: `${getParentPath(file.relativePath)}/${stem.join(" ")}`,
  };
}
