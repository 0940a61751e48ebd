import type { RetentionReason } from "../model/file";
import { mergeSignals, type NameSignals } from "../names/nameSignals";
import type { ParsedFile } from "../names/parseFile";
import { rankFiles, type ScoringContext } from "../scoring/rankFiles";
import { getDifference } from "./documentIdentity";
import { KeptContentIndex } from "./keptContentIndex";
import { explainOutranking, findRetainedFiles } from "./retentionRules";
import {
  belongsToOriginal,
  splitDocuments,
  type FamilyDocument,
} from "./splitDocuments";

/** The default outcome for one member. The keep has neither a reason nor a successor. */
export interface Retention {
  documentKey: string;
  reason: RetentionReason | null;
  supersededBy: ParsedFile | null;
}

type RetentionsByMember = Map<ParsedFile, Retention>;

/** Within a document, a marker directory counts as if it were in the name. */
function getPathSignals({ signals, directory }: ParsedFile): NameSignals {
  const isPlainDirectory = directory.markers.length === 0 && !directory.version;
  return isPlainDirectory ? signals : mergeSignals(directory, signals);
}

/** Retains the document's best file and those that it does not safely supersede. */
function planDocument(
  document: FamilyDocument,
  difference: RetentionReason | null,
  keep: ParsedFile,
  context: ScoringContext,
  retentions: RetentionsByMember,
): void {
  const files = rankFiles(document.members, getPathSignals, context);
  const [best] = files;
  if (!best) return;
  const reasonsByMember =
    files.length > 1 ? findRetainedFiles(files, best) : undefined;
  // Another document can hold the family's highest version or newest date, so
  // the keep is not always the best file of its own document.
  const outrankedKeep = files.find(
    ({ member }, index) => index > 0 && member === keep,
  );
  const bestReason = outrankedKeep
    ? explainOutranking(best, outrankedKeep)
    : difference;
  for (const { member } of files) {
    const reason =
      member === best.member
        ? bestReason
        : (reasonsByMember?.get(member) ?? null);
    retentions.set(member, {
      documentKey: document.key,
      reason: member === keep ? null : reason,
      supersededBy: member === keep || reason ? null : best.member,
    });
  }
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
 * supersedes. `rankedMembers` is best first, and `duplicates` holds those whose
 * bytes another member has.
 */
export function planRetention(
  rankedMembers: ParsedFile[],
  duplicates: ReadonlySet<ParsedFile>,
  familyContext: ScoringContext,
): ReadonlyMap<ParsedFile, Retention> {
  const context = {
    weights: familyContext.weights,
    originalsByCopy: new Map(
      [...familyContext.originalsByCopy].filter(([copy, original]) =>
        belongsToOriginal(copy, original),
      ),
    ),
  };
  const retentions: RetentionsByMember = new Map();
  const documents = splitDocuments(rankedMembers, context.originalsByCopy);
  // Documents are in order of their first member, so the keep's comes first.
  const [keep] = rankedMembers;
  const [keepDocument] = documents;
  if (!keep || !keepDocument) return retentions;
  for (const document of documents) {
    const difference =
      document === keepDocument
        ? null
        : getDifference(document.identity, keepDocument.identity);
    planDocument(document, difference, keep, context, retentions);
  }
  if (duplicates.size > 0)
    stageDuplicates(
      rankedMembers.filter((member) => duplicates.has(member)),
      retentions,
    );
  return retentions;
}
