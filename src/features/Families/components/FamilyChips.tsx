import type { TFunction } from "i18next";
import type { ComponentProps, ReactElement } from "react";
import { Chip, ChipRow } from "../../../common/components/Chip";
import { isSingleFile } from "../../../domain/families/familyList";
import type { Confidence, Family } from "../../../domain/model/family";

export type ChipProps = ComponentProps<typeof Chip>;

const CONFIDENCE_CHIPS: Record<Confidence, Omit<ChipProps, "label">> = {
  high: { tone: "success", icon: "signal-cellular-3" },
  medium: { tone: "info", icon: "signal-cellular-2" },
  low: { tone: "warning", icon: "signal-cellular-1" },
};

export function getFamilyChips(t: TFunction, family: Family): ChipProps[] {
  const { confidence, memberCount, pendingFileCount, reviewFileCount } = family;
  const chips: ChipProps[] = [];
  if (isSingleFile(family)) {
    chips.push({ tone: "neutral", label: t("families.badge.singleFile") });
  } else {
    const label = t(`families.confidence.${confidence}`);
    chips.push({ ...CONFIDENCE_CHIPS[confidence], label });
  }
  if (family.userEdited) {
    const label = t("families.badge.changedByYou");
    chips.push({ tone: "accent", icon: "pencil", label });
  }
  if (family.hasNewFiles) {
    const label = t("families.badge.newFiles");
    chips.push({ tone: "warning", icon: "file-plus-outline", label });
  }
  if (reviewFileCount > 0) {
    const label = t("families.badge.inReview", { count: reviewFileCount });
    chips.push({ tone: "neutral", icon: "tray-full", label });
  } else if (pendingFileCount === 0 && memberCount > 1) {
    const label =
      memberCount === 2
        ? t("families.badge.bothKept")
        : t("families.badge.allKept", { count: memberCount });
    chips.push({ tone: "neutral", label });
  }
  return chips;
}

export function Chips({ chips }: { chips: ChipProps[] }): ReactElement {
  return (
    <ChipRow>
      {chips.map((chip, index) => (
        <Chip key={index} {...chip} />
      ))}
    </ChipRow>
  );
}
