import type { DirectoryAccess } from "../../../src/application/ports/directoryAccess";
import { SheafError } from "../../../src/domain/errors";
import {
  FakeDirectory,
  type FakeDirectoryOptions,
  type FakeFileSpec,
} from "./fakeDirectory";
import { createFakeDirectoryHandle } from "./fakeDirectoryHandle";

export type { FakeDirectory, FakeDirectoryOptions, FakeFileSpec };

type FakePicker = () => Promise<FakeDirectory | null>;

export interface FakeDirectoryAccess extends DirectoryAccess {
  addDirectory(
    displayName: string,
    files: readonly FakeFileSpec[],
    options?: FakeDirectoryOptions,
  ): FakeDirectory;
  /** Until this is called, the picker returns the directory added last. */
  setPicker(pick: FakePicker): void;
}

const RENEWAL_SUFFIX = "#renewed";

export function createFakeDirectoryAccess(): FakeDirectoryAccess {
  const directories: FakeDirectory[] = [];
  let picker: FakePicker = async () => directories.at(-1) ?? null;

  function findDirectory(bookmark: string): FakeDirectory | undefined {
    const locationId = bookmark.replace(RENEWAL_SUFFIX, "");
    return directories.find((entry) => entry.locationId === locationId);
  }

  return {
    addDirectory(displayName, files, options = {}) {
      const locationId = `directory-${directories.length + 1}`;
      const directory = new FakeDirectory(locationId, displayName, options);
      for (const file of files) directory.addFile(file);
      directories.push(directory);
      return directory;
    },
    setPicker(pick) {
      picker = pick;
    },
    async pickDirectory() {
      return (await picker())?.grantAccess() ?? null;
    },
    async openDirectory(bookmark) {
      const directory = findDirectory(bookmark);
      if (!directory?.hasAccess) {
        throw new SheafError("accessLost", `no grant for "${bookmark}"`);
      }
      const renewedBookmark = directory.isBookmarkStale
        ? directory.locationId + RENEWAL_SUFFIX
        : null;
      directory.isBookmarkStale = false;
      return createFakeDirectoryHandle(directory, renewedBookmark);
    },
    async releaseDirectory(bookmark) {
      findDirectory(bookmark)?.revokeAccess();
    },
  };
}
