import { useMemo } from "react";
import {
  getMemberSections,
  getRetention,
  type MemberSections,
  type Retention,
} from "../../../domain/families/familyMembers";
import { getCommonParts } from "../../../domain/families/nameSegments";
import type { FileEntry } from "../../../domain/model/file";
import { getParentPath } from "../../../domain/paths";

interface FamilyMembers extends MemberSections {
  /** Every member, in the order of the sections. */
  rows: FileEntry[];
  retention: Retention | null;
  commonParts: ReadonlySet<string>;
  directoryPaths: string[];
}

export function useFamilyMembers(files: readonly FileEntry[]): FamilyMembers {
  return useMemo(() => {
    const sections = getMemberSections(files);
    const { keep, others, inReview } = sections;
    return {
      ...sections,
      rows: (keep ? [keep] : []).concat(others, inReview),
      retention: getRetention(others),
      commonParts: getCommonParts(files.map(({ name }) => name)),
      directoryPaths: [
        ...new Set(files.map((file) => getParentPath(file.relativePath))),
      ],
    };
  }, [files]);
}
