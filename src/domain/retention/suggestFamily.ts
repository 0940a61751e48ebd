import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import type { Confidence } from "../model/family";
import type { FileAssessment, ScannedFile } from "../model/file";
import type { WeightsByMarker } from "../model/memory";
import type { ScoreReason } from "../model/scoreReason";
import type { ParsedFile } from "../names/parseFile";
import { getConfidence } from "../scoring/getConfidence";

export interface SuggestedMember<F> {
  file: F;
  /** Equal for members that are versions of one document. */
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

export function suggestFamily<F extends ScannedFile>(
  members: ParsedFile<F>[],
  weights: WeightsByMarker,
): FamilySuggestion<F> {
  const highestVersion = members.reduce(
    (highest, { version }) => Math.max(highest, version ?? -1),
    -1,
  );
  const newestDate = members.reduce(
    (newest, { file }) => Math.max(newest, file.modifiedAt ?? -1),
    -1,
  );
  const scored = members.map((member) => {
    const reasons: ScoreReason[] = [];
    const word = ["signed", "executed", "approved", "final"].find((marker) =>
      member.markers.includes(marker),
    );
    if (word)
      reasons.push({
        signal: "approvalWord",
        code: "containsWord",
        word,
        points: word === "final" ? 25 : 40,
      });
    if (member.version === highestVersion)
      reasons.push({
        signal: "version",
        code: "highestVersion",
        version: `v${highestVersion}`,
        points: 20,
      });
    if (member.file.modifiedAt === newestDate)
      reasons.push({ signal: "recency", code: "newest", points: 10 });
    if (member.markers.includes("draft"))
      reasons.push({
        signal: "approvalWord",
        code: "containsWord",
        word: "draft",
        points: -15,
      });
    for (const marker of member.markers) {
      const points = weights.get(marker);
      if (points)
        reasons.push({
          signal: "memory",
          code: "rememberedMarker",
          marker,
          points,
        });
    }
    return { ...member, reasons, score: sumBy(reasons, "points") };
  });
  const ranked = orderBy(
    scored,
    ["score", "file.modifiedAt", "file.sizeBytes", "file.relativePath"],
    ["desc", "desc", "desc", "asc"],
  );
  const [keep, runnerUp] = ranked;
  if (!keep) throw new RangeError("members must not be empty");
  const scoreLead = runnerUp ? keep.score - runnerUp.score : null;
  const bestIdsByDocument = new Map<string, string>();
  return {
    label: keep.tokens.join(" ") || keep.file.name,
    confidence: getConfidence(scoreLead),
    scoreLead,
    members: ranked.map((member) => {
      const supersededByFileId =
        bestIdsByDocument.get(member.documentKey) ?? null;
      if (supersededByFileId === null)
        bestIdsByDocument.set(member.documentKey, member.file.id);
      const retainedRole = member === keep ? "keep" : "also-keep";
      const role = supersededByFileId === null ? retainedRole : "staged";
      return {
        file: member.file,
        documentKey: member.documentKey,
        assessment: {
          tokens: member.tokens,
          markers: member.markers,
          versionNumber: member.version,
          versionLabel: member.version === null ? null : `v${member.version}`,
          isDuplicate: false,
          score: member.score,
          reasons: member.reasons,
          role,
          retentionReason: role === "also-keep" ? "differentName" : null,
          supersededByFileId,
        },
      };
    }),
  };
}
