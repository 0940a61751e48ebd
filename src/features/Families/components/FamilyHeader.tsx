import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../common/components/Banner";
import { Button } from "../../../common/components/Button";
import { Chip, ChipRow } from "../../../common/components/Chip";
import { Text } from "../../../common/components/Text";
import { spacing } from "../../../common/theme/tokens";
import { WITHIN_DOCUMENT_REASONS } from "../../../domain/analysis/applyChoices";
import type { Retention } from "../../../domain/families/familyMembers";
import type { Family } from "../../../domain/model/family";
import { DirectoryLine } from "./DirectoryLine";
import { getFamilyChips } from "./FamilyChips";

/** A longer label takes a smaller size, so that the keep stays in view. */
const LONG_LABEL_LENGTH = 32;

interface Props {
  family: Family;
  directoryText: string;
  retention: Retention | null;
  onEdit: (kind: "keepOnlyOne" | "confirm" | "reset") => void;
}

function RetentionBanner({
  retention: { reason, canKeepOnlyOne },
  onKeepOnlyOne,
}: {
  retention: Retention;
  onKeepOnlyOne: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const action = {
    label: t("families.action.keepOnlyOne"),
    onPress: onKeepOnlyOne,
  };
  return (
    <Banner
      tone="info"
      icon="information-outline"
      title={
        WITHIN_DOCUMENT_REASONS.has(reason)
          ? t("families.retention.cautionTitle")
          : t("families.retention.separateTitle")
      }
      message={t(`families.retention.${reason}`)}
      action={canKeepOnlyOne ? action : undefined}
    />
  );
}

export function FamilyHeader({
  family,
  directoryText,
  retention,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { scoreLead } = family;
  // The lead is the suggested keep's, so it would mislead beside another keep.
  const showsLead =
    scoreLead !== null && family.keepFileId === family.suggestedKeepFileId;
  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant={family.label.length > LONG_LABEL_LENGTH ? "figure" : "title"}
        >
          {family.label}
        </Text>
        <DirectoryLine text={directoryText} />
      </View>
      <ChipRow>
        {getFamilyChips(t, family).map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
        {showsLead && (
          <Text variant="detail" color="secondary">
            {scoreLead === 0
              ? t("families.detail.tie")
              : t("families.detail.lead", { count: scoreLead })}
          </Text>
        )}
      </ChipRow>
      {family.userEdited && (
        <Button
          isCompact
          variant="text"
          icon="restore"
          label={t("families.action.reset")}
          onPress={() => onEdit("reset")}
          style={styles.reset}
        />
      )}
      {family.hasNewFiles && (
        <Banner
          tone="warning"
          icon="file-plus-outline"
          title={t("families.newFiles.title")}
          message={t("families.newFiles.detailMessage")}
          action={{
            label: t("families.action.confirm"),
            onPress: () => onEdit("confirm"),
          }}
        />
      )}
      {retention && (
        <RetentionBanner
          retention={retention}
          onKeepOnlyOne={() => onEdit("keepOnlyOne")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, marginBottom: spacing.md },
  heading: { gap: 2 },
  reset: {
    alignSelf: "flex-start",
    marginVertical: -spacing.sm,
    marginLeft: -spacing.md,
  },
});
