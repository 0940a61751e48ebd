import { SheafError } from "../../../src/domain/errors";
import {
  FakeDirectory,
  type FakeDirectoryOptions,
  type FakeFileSpec,
} from "../directory/fakeDirectory";
import {
  createFakeNativeModule,
  type FakeNativeModule,
} from "./fakeNativeModule";

/**
 * Ids are opaque and change with each mutation, and names ignore case. On a
 * collision, create and rename add a counter. The result of a colliding move is
 * undefined, so the fake does the worst thing and overwrites.
 */
export function createFakeAndroidModule(
  files: FakeFileSpec[],
  options: FakeDirectoryOptions = {},
): FakeNativeModule {
  const directory = new FakeDirectory("content://tree", "Contracts", options);
  for (const file of files) directory.addFile(file);
  const idsByPath = new Map<string, string>();
  const pathsById = new Map<string, string>();

  return createFakeNativeModule(directory, {
    getId(path) {
      const id = idsByPath.get(path) ?? `document:${pathsById.size}`;
      idsByPath.set(path, id);
      pathsById.set(id, path);
      return id;
    },
    getPath(id) {
      const path = pathsById.get(id);
      if (path !== undefined && idsByPath.get(path) === id) return path;
      throw new SheafError("notFound", `no document has the id ${id}`);
    },
    retireId: (path) => void idsByPath.delete(path),
    prepareMutation: (operation) =>
      directory.setTraits({
        onCollision: operation === "move" ? "overwrite" : "addCounter",
      }),
    releaseGrant: () => directory.revokeAccess(),
  });
}
