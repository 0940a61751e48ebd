import once from "lodash/once";
import { getErrorCode, SheafError } from "../../domain/errors";
import { getParentPath } from "../../domain/paths";
import type { Ports } from "../ports";
import type { JournalEntry } from "../ports/repositories/moveJournal";
import type { DirectoryIndex } from "./directoryIndex";
import { locateFile } from "./locateFile";
import { toMoveError } from "./moveFailure";
import type { Outcome } from "./outcome";
import { getRoute } from "./route";
import { settleEntry } from "./settleEntry";

/** A journal entry whose file can be anywhere on its route. */
export interface UncertainEntry {
  entry: JournalEntry;
  /** What stopped the route. Absent after a crash. */
  error?: unknown;
  /** The path that the provider chose instead of the requested one. */
  reportedPath?: string;
}

export interface JournalReconciliation {
  outcomes: Outcome[];
  /** Entries that a crash interrupted before their first step. */
  untouchedEntries: JournalEntry[];
  /** Set when some entries must stay in the journal for a later attempt. */
  pendingError: SheafError | null;
}

const REMEDIABLE_CODES = ["accessLost", "readOnly", "storageFull"] as const;

function toPendingError(cause: unknown, entry: JournalEntry): SheafError {
  const code = REMEDIABLE_CODES.find((item) => item === getErrorCode(cause));
  const message = `cannot settle the ${entry.direction} of "${entry.sourcePath}"`;
  return new SheafError(code ?? "recoveryPending", message, { cause });
}

async function listKnownPaths(
  { database }: Ports,
  projectId: string,
): Promise<string[]> {
  const files = await database.files.listByProject(projectId);
  const entries = await database.moveJournal.listByProject(projectId);
  return files
    .map((file) => file.reviewPath ?? file.relativePath)
    .concat(entries.flatMap(getRoute));
}

/** Reads from storage what really happened to each entry, and repairs it. */
export async function reconcileEntries(
  ports: Ports,
  projectId: string,
  index: DirectoryIndex,
  uncertainEntries: readonly UncertainEntry[],
): Promise<JournalReconciliation> {
  for (const { entry } of uncertainEntries) {
    index.invalidateListing(getParentPath(entry.sourcePath));
    index.invalidateListing(getParentPath(entry.targetPath));
  }
  const result: JournalReconciliation = {
    outcomes: [],
    untouchedEntries: [],
    pendingError: null,
  };
  const getKnownPaths = once(() => listKnownPaths(ports, projectId));
  const getPathsOfOtherFiles = async (): Promise<Set<string>> =>
    new Set([
      ...(await getKnownPaths()),
      ...result.outcomes.flatMap(({ path }) => path ?? []),
    ]);

  for (const { entry, error, reportedPath } of uncertainEntries) {
    const cause = error === undefined ? "crash" : "error";
    try {
      const path =
        reportedPath ??
        (await locateFile(index, entry, cause, getPathsOfOtherFiles));
      if (cause === "crash" && path === entry.sourcePath) {
        result.untouchedEntries.push(entry);
        continue;
      }
      const moveError =
        cause === "crash"
          ? { code: "interrupted" as const, path: entry.sourcePath }
          : toMoveError(error, entry);
      result.outcomes.push(await settleEntry(index, entry, path, moveError));
    } catch (settleError) {
      result.pendingError ??= toPendingError(settleError, entry);
    }
  }
  return result;
}
