import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../../common/components/Card";
import { IconTile } from "../../../common/components/IconTile";
import { SectionHeader } from "../../../common/components/SectionHeader";
import { Text } from "../../../common/components/Text";
import { spacing } from "../../../common/theme/tokens";

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("settings.privacy.section")} />
      <Card style={styles.card}>
        <IconTile icon="shield-check-outline" tone="success" />
        <Text variant="detail" color="secondary" style={styles.note}>
          {t("settings.privacy.note")}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md, padding: 14 },
  note: { flex: 1 },
});
