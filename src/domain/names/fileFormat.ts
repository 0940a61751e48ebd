import { createWordSet } from "./lexicon";
import { memoizeRecent } from "./memoizeRecent";
import {
  CAPTURE_EXTENSIONS,
  EDITABLE_EXTENSIONS,
  EQUIVALENT_EXTENSIONS,
  EXTENSIONS_BY_FAMILY,
} from "./vocabulary/extensions";

export interface FileFormat {
  /** Names match only within one extension family. */
  family: string;
  /** Equal for formats that can supersede each other, such as xls and xlsx. */
  key: string;
  isEditable: boolean;
  /** True for photos and recordings. */
  isCapture: boolean;
}

const FAMILIES = Object.entries(EXTENSIONS_BY_FAMILY).map(([name, list]) => ({
  name,
  extensions: createWordSet(list),
}));
const EQUIVALENT_SETS = EQUIVALENT_EXTENSIONS.map(createWordSet);
const EDITABLE = createWordSet(EDITABLE_EXTENSIONS);
const CAPTURES = createWordSet(CAPTURE_EXTENSIONS);

/** `extension` is lowercase and has no dot. */
export const getFileFormat = memoizeRecent((extension: string): FileFormat => {
  const [key = extension] =
    EQUIVALENT_SETS.find((set) => set.has(extension)) ?? [];
  return {
    family:
      FAMILIES.find(({ extensions }) => extensions.has(extension))?.name ??
      `.${extension}`,
    key,
    isEditable: EDITABLE.has(extension),
    isCapture: CAPTURES.has(extension),
  };
});
