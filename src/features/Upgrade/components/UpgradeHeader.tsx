import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { UpgradeReason } from "../../../app/routes";
import { Chip, ChipRow } from "../../../common/components/Chip";
import { SheafArtwork } from "../../../common/components/SheafArtwork";
import { Text } from "../../../common/components/Text";
import { spacing } from "../../../common/theme/tokens";

// A shorter window needs the artwork's space for the benefits.
const MIN_HEIGHT_FOR_ARTWORK = 640;
const ARTWORK_HEIGHT_RATIO = 0.2;

interface Props {
  reason: UpgradeReason;
  isOwned: boolean;
}

export function UpgradeHeader({ reason, isOwned }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {height >= MIN_HEIGHT_FOR_ARTWORK && (
        <SheafArtwork size={height * ARTWORK_HEIGHT_RATIO} />
      )}
      <Text role="heading" variant="title" align="center">
        {t(isOwned ? "upgrade.owned.title" : "upgrade.title")}
      </Text>
      <Text color="secondary" align="center">
        {t(isOwned ? "upgrade.owned.message" : "upgrade.tagline")}
      </Text>
      {!isOwned && reason !== "browse" && (
        <View style={styles.reason}>
          <ChipRow isCentered>
            <Chip
              tone="accent"
              icon="lock-outline"
              label={t(`upgrade.reasons.${reason}`)}
            />
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.xs, marginBottom: spacing.xs },
  reason: { alignSelf: "stretch", marginTop: spacing.sm },
});
