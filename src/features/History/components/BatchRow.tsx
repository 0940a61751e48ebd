import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { Icon } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { Touchable } from "../../../common/components/Touchable";
import { spacing } from "../../../common/theme/tokens";
import { describeBatch } from "../describeHistory";
import type { BatchSummary } from "../historyRows";
import { useTimeFormatter } from "../hooks/useTimeFormatter";

interface Props {
  batch: BatchSummary;
  isExpanded: boolean;
  isRestoreDisabled: boolean;
  onToggle: () => void;
  /** Without it, the row has no "Restore all" button. */
  onRestore?: () => void;
}

export function BatchRow({
  batch,
  isExpanded,
  isRestoreDisabled,
  onToggle,
  onRestore,
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = useTimeFormatter()(batch.startedAt);
  const summary = describeBatch(t, batch);
  const action = t("history.action.restoreAll");
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${title}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.toggle}
      >
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            size={20}
            color="secondary"
          />
        </View>
        <Text variant="detail" color="secondary">
          {summary}
        </Text>
      </Touchable>
      {onRestore && (
        <Button
          isCompact
          variant="tonal"
          label={action}
          accessibilityLabel={t("history.action.forTarget", {
            action,
            name: title,
          })}
          isDisabled={isRestoreDisabled}
          onPress={onRestore}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  toggle: { flex: 1, gap: 1, padding: 14, paddingRight: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flexShrink: 1 },
  button: { maxWidth: "45%", marginRight: 14, marginVertical: spacing.sm },
});
