import { renameSync } from "node:fs";
import { createNodeDirectoryAccess } from "../../dev/headless/nodeDirectoryAccess";
import type { DirectoryAccess } from "../../src/application/ports/directoryAccess";
import { createDirectoryAccess } from "../../src/infrastructure/directoryAccess/createDirectoryAccess";
import {
  createFakeDirectoryAccess,
  type FakeDirectory,
} from "../fakes/directory/fakeDirectoryAccess";
import { createFakeAndroidModule } from "../fakes/native/fakeAndroidModule";
import { createFakeIosModule } from "../fakes/native/fakeIosModule";
import type { FakeNativeModule } from "../fakes/native/fakeNativeModule";
import { createDiskDirectory, readContentsByPath } from "./diskDirectory";

/** Its picker returns a directory named Contracts. */
interface Fixture {
  access: DirectoryAccess;
  /** Reads the storage directly, not through `access`. */
  readContents(): Record<string, string | null>;
  revokeAccess(): void;
}

function createMemoryFixture(
  access: DirectoryAccess,
  directory: FakeDirectory,
): Fixture {
  return {
    access,
    readContents: () =>
      Object.fromEntries(
        directory
          .listFilePaths()
          .map((path) => [path, directory.readFile(path)]),
      ),
    revokeAccess: () => directory.revokeAccess(),
  };
}

function createNativeFixture(nativeModule: FakeNativeModule): Fixture {
  const access = createDirectoryAccess(nativeModule);
  return createMemoryFixture(access, nativeModule.directory);
}

/** Each factory creates the given files, with their paths as their contents. */
export const FIXTURE_FACTORIES: Record<string, (paths: string[]) => Fixture> = {
  "in-memory fake": (paths) => {
    const access = createFakeDirectoryAccess();
    return createMemoryFixture(access, access.addDirectory("Contracts", paths));
  },
  "Node adapter": (paths) => {
    const rootPath = createDiskDirectory(paths);
    return {
      access: createNodeDirectoryAccess(rootPath),
      readContents: () => readContentsByPath(rootPath),
      revokeAccess: () => renameSync(rootPath, `${rootPath} moved`),
    };
  },
  "production adapter on Android": (paths) =>
    createNativeFixture(createFakeAndroidModule(paths)),
  "production adapter on iOS": (paths) =>
    createNativeFixture(createFakeIosModule(paths)),
};
