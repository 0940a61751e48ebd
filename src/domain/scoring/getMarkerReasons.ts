import type { WeightsByMarker } from "../model/memory";
import type { ScoreReason } from "../model/scoreReason";
import type { Marker } from "../names/vocabulary/markers";

const DRAFT_POINTS = -15;

/** In order of precedence, since approval points are given once. */
const APPROVAL_WORDS: { word: Marker; points: number }[] = [
  { word: "signed", points: 40 },
  { word: "executed", points: 40 },
  { word: "approved", points: 40 },
  { word: "final", points: 25 },
];

/** The points that `markers` earn whatever the other members are. */
export function getMarkerReasons(
  markers: Marker[],
  weights: WeightsByMarker,
): ScoreReason[] {
  if (markers.length === 0) return [];
  const reasons: ScoreReason[] = [];
  const approval = APPROVAL_WORDS.find(({ word }) => markers.includes(word));
  if (approval)
    reasons.push({ signal: "approvalWord", code: "containsWord", ...approval });
  if (markers.includes("draft")) {
    reasons.push({
      signal: "approvalWord",
      code: "containsWord",
      word: "draft",
      points: DRAFT_POINTS,
    });
  }
  for (const marker of markers) {
    const points = weights.get(marker) ?? 0;
    if (points !== 0)
      reasons.push({
        signal: "memory",
        code: "rememberedMarker",
        marker,
        points,
      });
  }
  return reasons;
}
