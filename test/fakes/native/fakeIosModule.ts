import noop from "lodash/noop";
import { FakeDirectory, type FakeFileSpec } from "../directory/fakeDirectory";
import {
  createFakeNativeModule,
  type FakeNativeModule,
} from "./fakeNativeModule";

/**
 * Ids are relative paths, names are case-sensitive, a collision rejects, and a
 * bookmark still resolves after its release.
 */
export function createFakeIosModule(files: FakeFileSpec[]): FakeNativeModule {
  const directory = new FakeDirectory("Ym9va21hcms=", "Contracts", {
    isCaseSensitive: true,
    onCollision: "reject",
  });
  for (const file of files) directory.addFile(file);

  return createFakeNativeModule(directory, {
    getId: (path) => path,
    getPath: (id) => id,
    retireId: noop,
    prepareMutation: noop,
    releaseGrant: noop,
  });
}
