import type { RetentionReason } from "../model/file";
import { mergeSignals, type NameSignals } from "../names/nameSignals";
import type { ParsedFile } from "../names/parseFile";
import { findDuplicates } from "../scoring/findDuplicates";
import {
  rankFiles,
  type ScoredFile,
  type ScoringContext,
} from "../scoring/rankFiles";
import { getDifference } from "./documentIdentity";
import { KeptContentIndex } from "./keptContentIndex";
import { explainOutranking, findRetainedFiles } from "./retentionRules";
import { splitDocuments, type FamilyDocument } from "./splitDocuments";

/**
 * The default outcome for one member. The keep has neither a reason nor a
 * successor.
 */
export interface Retention {
  documentKey: string;
  reason: RetentionReason | null;
  supersededBy: ParsedFile | null;
}

type RetentionsByMember = Map<ParsedFile, Retention>;

function isInMarkerDirectory({ directory }: ParsedFile): boolean {
  return directory.markers.length > 0 || directory.version !== null;
}

/** Within a document, a marker directory counts as if it were in the name. */
function getPathSignals(member: ParsedFile): NameSignals {
  return isInMarkerDirectory(member)
    ? mergeSignals(member.directory, member.signals)
    : member.signals;
}

/**
 * Scores a document's files against each other, unless `familyRanking` already
 * does.
 */
function rankDocument(
  { members }: FamilyDocument,
  familyRanking: ScoredFile[],
  context: ScoringContext,
): ScoredFile[] {
  const isWholeFamily =
    members.length === familyRanking.length &&
    !members.some(isInMarkerDirectory);
  if (isWholeFamily) return familyRanking;
  const documentContext =
    context.duplicates.size > 0
      ? { ...context, ...findDuplicates(members) }
      : context;
  return rankFiles(members, getPathSignals, documentContext);
}

function retainFile(
  member: ParsedFile,
  documentKey: string,
  reason: RetentionReason | null,
  retentions: RetentionsByMember,
): void {
  retentions.set(member, { documentKey, reason, supersededBy: null });
}

/**
 * Retains a document's best file and those that it does not safely supersede.
 */
function planDocument(
  documentKey: string,
  files: ScoredFile[],
  bestReason: RetentionReason | null,
  retentions: RetentionsByMember,
): void {
  const best = files[0];
  if (!best) return;
  const reasonsByMember = findRetainedFiles(files, best);
  for (const { member } of files) {
    const reason = reasonsByMember.get(member) ?? null;
    retentions.set(member, {
      documentKey,
      reason,
      supersededBy: reason ? null : best.member,
    });
  }
  retainFile(best.member, documentKey, bestReason, retentions);
}

/** Stages each retained file whose bytes a better kept file has. */
function stageDuplicates(
  rankedDuplicates: ParsedFile[],
  retentions: RetentionsByMember,
): void {
  const keptContent = new KeptContentIndex();
  for (const member of rankedDuplicates) {
    const retention = retentions.get(member);
    if (!retention || retention.supersededBy) continue;
    retention.supersededBy = keptContent.findDuplicate(member) ?? null;
    if (retention.supersededBy) retention.reason = null;
    else keptContent.addFile(member);
  }
  // A staged best file hands the files that it superseded to its duplicate.
  for (const retention of retentions.values()) {
    const successor =
      retention.supersededBy &&
      retentions.get(retention.supersededBy)?.supersededBy;
    if (successor) retention.supersededBy = successor;
  }
}

/**
 * Decides which members the default plan stages: only those that a kept file
 * supersedes. `familyRanking` is best first.
 */
export function planRetention(
  familyRanking: ScoredFile[],
  context: ScoringContext,
): ReadonlyMap<ParsedFile, Retention> {
  const members = familyRanking.map(({ member }) => member);
  const documents = splitDocuments(members, context.originalsByCopy);
  const retentions: RetentionsByMember = new Map();
  // Documents are in order of their first member, so the keep's comes first.
  const keep = members[0];
  const keepDocument = documents[0];
  if (!keep || !keepDocument) return retentions;

  for (const document of documents) {
    const difference =
      document === keepDocument
        ? null
        : getDifference(document.identity, keepDocument.identity);
    const firstMember = document.members[0];
    if (firstMember && document.members.length === 1) {
      retainFile(firstMember, document.key, difference, retentions);
      continue;
    }
    const files = rankDocument(document, familyRanking, context);
    planDocument(
      document.key,
      files,
      difference ?? explainOutranking(files, keep),
      retentions,
    );
  }
  retainFile(keep, keepDocument.key, null, retentions);
  if (context.duplicates.size > 0) {
    stageDuplicates(
      members.filter((member) => context.duplicates.has(member)),
      retentions,
    );
  }
  return retentions;
}
