// Each edit takes the members of one family and returns them with new choices.
import { getSuggestion } from "../analysis/analyzeFamily";
import { getRecordedWeights } from "../analysis/getRecordedWeights";
import type { FileEntry } from "../model/file";
import { parseFile } from "../names/parseFile";
import { isWithinDirectory } from "../paths";
import { chooseRole, chooseStaged, updateChoice } from "./choices";

const SIGNATURE_MARKERS = ["signed", "executed"];

function getDocumentKeys(
  members: readonly FileEntry[],
): Map<string | null, string> {
  const suggestion = getSuggestion(
    members.map((file) => parseFile(file)),
    getRecordedWeights(members),
  );
  return new Map(
    suggestion.members.map(({ file, documentKey }) => [file.id, documentKey]),
  );
}

/** `keep` replaces the files of its own document; other documents stay. */
export function setKeep(
  members: readonly FileEntry[],
  keep: FileEntry,
): FileEntry[] {
  const documentKeys = getDocumentKeys(members);

  function isReplaced({ id, role, choice }: FileEntry): boolean {
    if (choice?.role === "also-keep") return false;
    if (documentKeys.get(id) === documentKeys.get(keep.id)) return true;
    const areVersions = choice?.isVersion && keep.choice?.isVersion;
    return areVersions === true && role !== "also-keep";
  }

  function isStagedForAnotherDocument({ id, choice }: FileEntry): boolean {
    return (
      choice?.keepFileId !== undefined &&
      documentKeys.get(id) !== documentKeys.get(choice.keepFileId)
    );
  }

  return members.map((file) => {
    if (file.id === keep.id) return chooseRole(file, "keep");
    if (isReplaced(file) || isStagedForAnotherDocument(file)) {
      return chooseStaged(file, keep);
    }
    return file.choice?.role === "keep" ? chooseRole(file, "also-keep") : file;
  });
}

export function alsoKeep(
  members: readonly FileEntry[],
  keptFile: FileEntry,
): FileEntry[] {
  return members.map((file) =>
    file.id === keptFile.id ? chooseRole(file, "also-keep") : file,
  );
}

/** The earlier versions that `stagedFile` supersedes stay staged with it. */
export function stageFile(
  members: readonly FileEntry[],
  stagedFile: FileEntry,
  keep: FileEntry,
): FileEntry[] {
  const documentKeys = getDocumentKeys(members);

  function isEarlierVersion(file: FileEntry): boolean {
    return (
      file.supersededByFileId === stagedFile.id &&
      (file.choice?.role === "staged" ||
        documentKeys.get(file.id) === documentKeys.get(stagedFile.id))
    );
  }

  return members.map((file) =>
    file.id === stagedFile.id || isEarlierVersion(file)
      ? chooseStaged(file, keep)
      : file,
  );
}

export function isSigned(file: FileEntry): boolean {
  return file.markers.some((marker) => SIGNATURE_MARKERS.includes(marker));
}

/** Stages every member but the keep and the signed copies that are kept. */
export function keepOnlyOne(
  members: readonly FileEntry[],
  keep: FileEntry,
): FileEntry[] {
  return members.map((member) => {
    const file = updateChoice(member, { isVersion: true });
    if (file.id === keep.id) return file;
    const isKeptSignedCopy = file.role === "also-keep" && isSigned(file);
    if (!isKeptSignedCopy) return chooseStaged(file, keep);
    // A copy without a reason of its own was kept only for the files staged here.
    return file.retentionReason ? file : chooseRole(file, "also-keep");
  });
}

/** The keep gets a choice too, so that no later file supersedes it. */
export function keepDirectory(
  files: readonly FileEntry[],
  directoryPath: string,
): FileEntry[] {
  return files.map((file) =>
    file.location === "original" &&
    file.choice?.role !== "keep" &&
    isWithinDirectory(file.relativePath, directoryPath)
      ? chooseRole(file, "also-keep")
      : file,
  );
}

export function keepAll(members: readonly FileEntry[]): FileEntry[] {
  return keepDirectory(members, "");
}
