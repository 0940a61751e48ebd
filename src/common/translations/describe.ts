import type { TFunction } from "i18next";
import type { RetentionReason, SkipReason } from "../../domain/model/file";
import type { MoveError } from "../../domain/model/move";
import type { ScoreReason } from "../../domain/model/scoreReason";

/** Translates a canonical English marker, such as "draft". */
export function describeMarker(t: TFunction, marker: string): string {
  return t(`settings.memory.markers.${marker}`, { defaultValue: marker });
}

/** The reason without its points. */
export function describeScoreReason(t: TFunction, reason: ScoreReason): string {
  switch (reason.code) {
    case "containsWord":
      return t("reasons.score.containsWord", {
        word: describeMarker(t, reason.word),
      });
    case "highestVersion":
    case "highestNumber":
      return t(`reasons.score.${reason.code}`, { version: reason.version });
    case "newest":
    case "exactDuplicate":
      return t(`reasons.score.${reason.code}`);
    case "rememberedMarker": {
      const marker = describeMarker(t, reason.marker);
      return reason.points > 0
        ? t("reasons.score.preferredMarker", { marker })
        : t("reasons.score.rejectedMarker", { marker });
    }
  }
}

export function describeRetentionReason(
  t: TFunction,
  reason: RetentionReason,
): string {
  return t(`reasons.retention.${reason}`);
}

export function describeMoveError(t: TFunction, error: MoveError): string {
  return t(`reasons.moveError.${error.code}`, { path: error.path });
}

export function describeSkipReason(t: TFunction, reason: SkipReason): string {
  return t(`reasons.skip.${reason}`);
}
