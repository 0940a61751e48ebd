import type { ParsedFile } from "../names/parseFile";
import { getParentPath } from "../paths";

/** `path` and each directory above it, up to the root. */
function getAncestry(path: string): string[] {
  return path === "" ? [""] : [path, ...getAncestry(getParentPath(path))];
}

/**
 * Finds a kept file with a given file's bytes, where one's directory contains
 * the other's. Across unrelated directories, each keeps its own copy.
 */
export class KeptContentIndex {
  private readonly filesInDirectory = new Map<string, ParsedFile>();
  private readonly filesBelowDirectory = new Map<string, ParsedFile>();

  addFile(member: ParsedFile): void {
    const { file, directory } = member;
    this.filesInDirectory.set(`${file.sha256}/${directory.key}`, member);
    for (const path of getAncestry(directory.key)) {
      this.filesBelowDirectory.set(`${file.sha256}/${path}`, member);
    }
  }

  findDuplicate({ file, directory }: ParsedFile): ParsedFile | undefined {
    for (const path of getAncestry(directory.key)) {
      const duplicate = this.filesInDirectory.get(`${file.sha256}/${path}`);
      if (duplicate) return duplicate;
    }
    return this.filesBelowDirectory.get(`${file.sha256}/${directory.key}`);
  }
}
