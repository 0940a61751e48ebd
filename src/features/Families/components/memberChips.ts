import type { TFunction } from "i18next";
import type { Formatter } from "../../../common/formatting/createFormatter";
import {
  describeRetentionReason,
  describeScoreReason,
} from "../../../common/translations/describe";
import { isNewFile } from "../../../domain/analysis/summarizeFamily";
import type { Family } from "../../../domain/model/family";
import type { FileEntry } from "../../../domain/model/file";
import type { ScoreReason } from "../../../domain/model/scoreReason";
import type { ChipProps } from "./FamilyChips";

function getRoleChip(t: TFunction, { role, location }: FileEntry): ChipProps {
  if (location === "review") {
    const label = t("families.role.inReview");
    return { tone: "neutral", icon: "tray-full", label };
  }
  if (role === "keep") return { tone: "solid", label: t("families.role.keep") };
  if (role === "also-keep") {
    return { tone: "accent", icon: "pin", label: t("families.role.alsoKeep") };
  }
  const label = t("families.role.toReview");
  return { tone: "neutral", icon: "tray-arrow-down", label };
}

function getReasonChip(
  t: TFunction,
  { formatPoints }: Formatter,
  reason: ScoreReason,
): ChipProps {
  const label = `${describeScoreReason(t, reason)} ${formatPoints(reason.points)}`;
  if (reason.signal === "memory") {
    return { tone: "accent", icon: "lightbulb-on-outline", label };
  }
  const icon = reason.signal === "duplicate" ? "content-copy" : undefined;
  return { tone: reason.points > 0 ? "success" : "warning", icon, label };
}

/** The file's role, every point of its score, and why it is kept. */
export function getMemberChips(
  t: TFunction,
  formatter: Formatter,
  file: FileEntry,
  family: Family,
): ChipProps[] {
  const chips = [
    getRoleChip(t, file),
    ...file.reasons.map((reason) => getReasonChip(t, formatter, reason)),
  ];
  if (file.retentionReason) {
    const label = describeRetentionReason(t, file.retentionReason);
    chips.push({ tone: "info", label });
  }
  const isOriginalOfDuplicate =
    file.isDuplicate &&
    !file.reasons.some(({ signal }) => signal === "duplicate");
  if (isOriginalOfDuplicate) {
    const label = t("families.member.hasDuplicate");
    chips.push({ tone: "neutral", icon: "content-copy", label });
  }
  if (file.id === family.suggestedKeepFileId && file.role !== "keep") {
    chips.push({ tone: "neutral", label: t("families.member.suggested") });
  }
  if (file.choice?.role === "keep" || file.choice?.role === "also-keep") {
    const label = t("families.member.keptByYou");
    chips.push({ tone: "accent", icon: "pencil", label });
  }
  if (family.hasNewFiles && isNewFile(file)) {
    const label = t("families.member.new");
    chips.push({ tone: "warning", icon: "file-plus-outline", label });
  }
  return chips;
}
