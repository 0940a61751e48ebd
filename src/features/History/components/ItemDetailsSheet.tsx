import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../common/components/Banner";
import { BottomSheet } from "../../../common/components/BottomSheet";
import { Button } from "../../../common/components/Button";
import { CardList } from "../../../common/components/Card";
import { Text } from "../../../common/components/Text";
import { useFormatter } from "../../../common/formatting/useFormatter";
import { spacing } from "../../../common/theme/tokens";
import type { HistoryItem } from "../../../domain/history/historyBatch";
import { getBaseName } from "../../../domain/paths";
import { formatLocation } from "../../Plan/formatLocation";
import { describeItem } from "../describeHistory";
import { useTimeFormatter } from "../hooks/useTimeFormatter";

function Field({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible style={styles.field}>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}

interface Props {
  item: HistoryItem;
  rootName: string;
  isRestoreDisabled: boolean;
  onOpen: () => void;
  onRestore: () => void;
  onDismiss: () => void;
}

export function ItemDetailsSheet({
  item,
  rootName,
  isRestoreDisabled,
  onOpen,
  onRestore,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const formatTime = useTimeFormatter();
  const { record } = item;
  const { status, tone, remedy, restoreLabel } = describeItem(
    t,
    item,
    rootName,
  );

  // The snackbar that reports an action would be under the sheet.
  function dismissAndRun(action: () => void): void {
    onDismiss();
    action();
  }

  return (
    <BottomSheet
      isVisible
      title={getBaseName(record.fromPath)}
      onDismiss={onDismiss}
    >
      <View style={styles.content}>
        <Text variant="detail" color="secondary">
          {[formatBytes(record.sizeBytes), formatTime(record.at)].join(" · ")}
        </Text>
        <Banner
          tone={tone}
          icon={tone === "neutral" ? "information-outline" : "alert-outline"}
          title={remedy && status}
          message={remedy ?? status}
        />
        <CardList>
          <Field
            label={t("history.details.originalPath")}
            value={formatLocation(rootName, record.fromPath)}
          />
          <Field
            label={t(
              record.state === "failed"
                ? "history.details.plannedPath"
                : "history.details.reviewPath",
            )}
            value={formatLocation(rootName, record.toPath)}
          />
          {record.supersededByPath !== null && (
            <Field
              label={t("history.details.supersededBy")}
              value={formatLocation(rootName, record.supersededByPath)}
            />
          )}
        </CardList>
        <View style={styles.actions}>
          {!item.isMissing && (
            <Button
              variant="tonal"
              icon="open-in-new"
              label={t("history.action.open")}
              onPress={() => dismissAndRun(onOpen)}
              style={styles.action}
            />
          )}
          {restoreLabel !== undefined && (
            <Button
              icon="restore"
              label={restoreLabel}
              isDisabled={isRestoreDisabled}
              onPress={() => dismissAndRun(onRestore)}
              style={styles.action}
            />
          )}
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: 14 },
  field: { paddingHorizontal: 14, paddingVertical: 10 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
