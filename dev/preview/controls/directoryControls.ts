import sortBy from "lodash/sortBy";
import type { FileEntry } from "../../../src/domain/model/file";
import { joinPath, REVIEW_DIRECTORY_NAME } from "../../../src/domain/paths";
import type { FakeDirectory } from "../../../test/fakes/directory/fakeDirectoryAccess";
import {
  DEFAULT_TRAITS,
  type Fault,
  type StorageTraits,
} from "../../../test/fakes/directory/faults";
import type { Preview } from "../createPreview";
import type { Control, ControlGroups } from "./types";

const SLOW_STORAGE_DELAY_MS = 400;

function getDirectory(preview: Preview): FakeDirectory {
  const { directory } = preview.getState();
  if (directory === null) throw new Error("Choose a folder first.");
  return directory;
}

/** The picked directory's scanned files, sorted by path. */
async function listFiles(preview: Preview): Promise<FileEntry[]> {
  const { locationId } = getDirectory(preview);
  const { database } = preview.getState().services;
  const project = (await database.projects.listSummaries()).find(
    (summary) => summary.directoryLocationId === locationId,
  );
  const files = project ? await database.files.listByProject(project.id) : [];
  return sortBy(files, "relativePath");
}

/** A control that acts on the staged file at `index` among those in `location`. */
function changeStagedFile(
  location: FileEntry["location"],
  index: number,
  change: (directory: FakeDirectory, file: FileEntry) => void,
): Control {
  return async (preview) => {
    const stagedFiles = (await listFiles(preview)).filter(
      (file) => file.role === "staged" && file.location === location,
    );
    const file = stagedFiles[index] ?? stagedFiles[0];
    if (!file) {
      throw new Error(
        location === "review"
          ? "Move files to Review first."
          : "Scan a folder with files to move first.",
      );
    }
    change(getDirectory(preview), file);
  };
}

function injectFault(fault: Fault): Control {
  return (preview) => getDirectory(preview).injectFault(fault);
}

function setTraits(traits: Partial<StorageTraits>): Control {
  return (preview) => getDirectory(preview).setTraits(traits);
}

export const DIRECTORY_CONTROLS: ControlGroups = {
  Files: {
    "Edit a file that will move": changeStagedFile(
      "original",
      0,
      (directory, file) =>
        directory.writeFile(file.relativePath, "Edited after the scan"),
    ),
    "Add a new version": changeStagedFile("original", 0, (directory, file) =>
      directory.writeFile(
        file.relativePath.replace(/(\.\w+)$/, " comments$1"),
        "Added after the scan",
      ),
    ),
    "Occupy a path in Review": changeStagedFile(
      "original",
      1,
      (directory, file) =>
        directory.writeFile(
          joinPath(REVIEW_DIRECTORY_NAME, file.relativePath),
          "Already in Review",
        ),
    ),
    "Occupy a moved file's path": changeStagedFile(
      "review",
      0,
      (directory, file) =>
        directory.writeFile(file.relativePath, "A new file at the old path"),
    ),
    "Take a file out of Review": changeStagedFile(
      "review",
      1,
      (directory, file) =>
        directory.removePath(file.reviewPath ?? file.relativePath),
    ),
  },
  Storage: {
    "Revoke access": (preview) => getDirectory(preview).revokeAccess(),
    "Read-only storage": setTraits({ isReadOnly: true }),
    "Slow storage": setTraits({ delayMs: SLOW_STORAGE_DELAY_MS }),
    "Stall the fifth move": injectFault({
      operation: "moveFile",
      effect: "stall",
      skipCount: 4,
      callCount: 1,
    }),
    "Revoke access at the fifth move": injectFault({
      operation: "moveFile",
      effect: "revokeAccess",
      skipCount: 4,
      callCount: 1,
    }),
    "Healthy storage": (preview) => {
      getDirectory(preview).clearFaults();
      getDirectory(preview).setTraits(DEFAULT_TRAITS);
    },
  },
};
