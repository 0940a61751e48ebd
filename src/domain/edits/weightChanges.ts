import clamp from "lodash/clamp";
import type { WeightsByMarker } from "../model/memory";

const WEIGHT_STEP = 2;
const MAX_WEIGHT = 20;

/** The amount to add to each marker's weight. */
export type WeightChanges = Record<string, number>;

/** A marker that both files have cancels out. */
export function getRequestedChanges(
  chosenMarkers: readonly string[],
  rejectedMarkers: readonly string[],
): WeightChanges {
  const changes: WeightChanges = {};
  for (const marker of chosenMarkers) {
    if (!rejectedMarkers.includes(marker)) changes[marker] = WEIGHT_STEP;
  }
  for (const marker of rejectedMarkers) {
    if (!chosenMarkers.includes(marker)) changes[marker] = -WEIGHT_STEP;
  }
  return changes;
}

/** The part of `changes` that fits within the cap. */
export function capChanges(
  changes: WeightChanges,
  weights: WeightsByMarker,
): WeightChanges {
  const cappedChanges: WeightChanges = {};
  for (const [marker, change] of Object.entries(changes)) {
    const weight = weights.get(marker) ?? 0;
    const cappedWeight = clamp(weight + change, -MAX_WEIGHT, MAX_WEIGHT);
    if (cappedWeight !== weight) cappedChanges[marker] = cappedWeight - weight;
  }
  return cappedChanges;
}
