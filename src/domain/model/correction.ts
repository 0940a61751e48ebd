import type { FileChoice } from "./file";
import type { Timestamp } from "./project";

/** One change that the user makes to the suggestions. */
export type Edit =
  | { kind: "setKeep"; fileId: string }
  | { kind: "alsoKeep"; fileId: string }
  | { kind: "stage"; fileId: string }
  | { kind: "moveToFamily"; fileId: string; targetFamilyId: string }
  | { kind: "split"; fileId: string }
  | { kind: "keepOnlyOne"; familyId: string }
  | { kind: "keepAll"; familyId: string }
  /** Changes no role: the user has seen the files that a rescan added. */
  | { kind: "confirm"; familyId: string }
  | { kind: "reset"; familyId: string }
  | { kind: "keepDirectory"; directoryPath: string };

export interface PreviousChoice {
  fileId: string;
  familyId: string;
  choice: FileChoice | null;
}

export interface Correction {
  id: string;
  projectId: string;
  kind: Edit["kind"];
  /** Null for "keepDirectory", which spans families. */
  familyId: string | null;
  /** The rejected file, if the edit has one. */
  fromFileId: string | null;
  /** The chosen, moved or split file, if the edit has one. */
  toFileId: string | null;
  directoryPath: string | null;
  winningMarkers: string[];
  /** For every member of the families that the edit touched. */
  previousChoices: PreviousChoice[];
  /** The change applied to each marker's weight, after the cap. */
  weightChanges: Record<string, number>;
  /** False after an undo, a rescan, a move or Clear memory. */
  isUndoable: boolean;
  createdAt: Timestamp;
  undoneAt: Timestamp | null;
}
