import type { Confidence } from "../model/family";
import type { FileAssessment, FileRole, ScannedFile } from "../model/file";
import type { WeightsByMarker } from "../model/memory";
import { getLabel } from "../names/getLabel";
import type { ParsedFile } from "../names/parseFile";
import { findDuplicates } from "../scoring/findDuplicates";
import { getConfidence } from "../scoring/getConfidence";
import { rankFiles, type ScoredFile } from "../scoring/rankFiles";
import { planRetention, type Retention } from "./planRetention";

interface SuggestedMember<F> {
  file: F;
  /** Equal for the members of one family that are versions of one document. */
  documentKey: string;
  assessment: FileAssessment;
}

export interface FamilySuggestion<F> {
  label: string;
  confidence: Confidence;
  /** Null for a family of one. */
  scoreLead: number | null;
  /** Ranked best first; the first is the keep. */
  members: SuggestedMember<F>[];
}

const SOLE_MEMBER_RETENTION: Retention = {
  documentKey: "",
  reason: null,
  supersededBy: null,
};

function getRole({ reason, supersededBy }: Retention): FileRole {
  if (supersededBy) return "staged";
  return reason ? "also-keep" : "keep";
}

function assessFile(
  { member, signals, version, score, reasons }: ScoredFile,
  retention: Retention,
  isDuplicate: boolean,
): FileAssessment {
  return {
    tokens: member.stem === "" ? [] : member.stem.split(" "),
    markers: signals.markers,
    versionNumber: version?.parts[0] ?? null,
    versionLabel: version?.label ?? null,
    isDuplicate,
    score,
    reasons,
    role: getRole(retention),
    retentionReason: retention.reason,
    supersededByFileId: retention.supersededBy?.file.id ?? null,
  };
}

/**
 * Scores any non-empty set of files as one family, and gives each its default
 * role.
 */
export function suggestFamily<F extends ScannedFile>(
  members: ParsedFile<F>[],
  weights: WeightsByMarker,
): FamilySuggestion<F> {
  const { duplicates, originalsByCopy, redundantCopies } =
    findDuplicates(members);
  const context = { weights, duplicates, originalsByCopy, redundantCopies };
  const ranked = rankFiles(members, ({ signals }) => signals, context);
  const keep = ranked[0];
  const runnerUp = ranked[1];
  if (!keep)
    throw new RangeError("members must hold at least one file, received 0");

  const retentions = runnerUp && planRetention(ranked, context);
  const scoreLead = runnerUp ? keep.score - runnerUp.score : null;
  return {
    label: getLabel(keep.member, members),
    confidence: getConfidence(scoreLead),
    scoreLead,
    members: ranked.map((scored) => {
      const retention = retentions?.get(scored.member) ?? SOLE_MEMBER_RETENTION;
      return {
        file: scored.member.file,
        documentKey: retention.documentKey,
        assessment: assessFile(
          scored,
          retention,
          duplicates.has(scored.member),
        ),
      };
    }),
  };
}
