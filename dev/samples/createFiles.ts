import type { FakeFileSpec } from "../../test/fakes/directory/fakeDirectoryAccess";
import { joinPath } from "../../src/domain/paths";

/** Files with one `contentLabel` have the same bytes. */
export type FileRow = [
  name: string,
  sizeKilobytes: number,
  modifiedDate: string,
  contentLabel?: string,
];

export function createFiles(
  rowsByDirectory: Record<string, FileRow[]>,
): FakeFileSpec[] {
  return Object.entries(rowsByDirectory).flatMap(([directoryPath, rows]) =>
    rows.map(([name, sizeKilobytes, modifiedDate, contentLabel]) => ({
      path: joinPath(directoryPath, name),
      content: contentLabel,
      sizeBytes: sizeKilobytes * 1000,
      modifiedAt: Date.parse(`${modifiedDate}T12:00:00Z`),
    })),
  );
}
