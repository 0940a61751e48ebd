import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { FileTypeTile } from "../../../common/components/FileTypeTile";
import { Icon } from "../../../common/components/Icon";
import { ListRow } from "../../../common/components/ListRow";
import { Text } from "../../../common/components/Text";
import { spacing } from "../../../common/theme/tokens";
import type { HistoryItem } from "../../../domain/history/historyBatch";
import { getBaseName } from "../../../domain/paths";
import { describeItem } from "../describeHistory";

/** Below this window width, at normal text size, the name needs the tile's room. */
const MIN_TILE_WINDOW_WIDTH = 350;

interface Props {
  item: HistoryItem;
  rootName: string;
  isRestoreDisabled: boolean;
  onShowDetails: () => void;
  onRestore: () => void;
}

export function HistoryItemRow({
  item,
  rootName,
  isRestoreDisabled,
  onShowDetails,
  onRestore,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTile = width / fontScale >= MIN_TILE_WINDOW_WIDTH;
  const name = getBaseName(item.record.fromPath);
  const { status, tone, remedy, restoreLabel } = describeItem(
    t,
    item,
    rootName,
  );

  function renderTrailing(): ReactNode {
    if (item.record.state === "restored") {
      return (
        <View style={styles.check}>
          <Icon name="check-circle" color="success" />
        </View>
      );
    }
    if (restoreLabel === undefined) return null;
    return (
      <Button
        isCompact
        variant="text"
        label={restoreLabel}
        accessibilityLabel={t("history.action.forTarget", {
          action: restoreLabel,
          name,
        })}
        isDisabled={isRestoreDisabled}
        onPress={onRestore}
        style={styles.button}
      />
    );
  }

  return (
    <>
      <ListRow
        leading={hasTile && <FileTypeTile fileName={name} />}
        title={name}
        subtitle={status}
        subtitleColor={tone}
        trailing={renderTrailing()}
        onPress={onShowDetails}
      />
      {remedy !== undefined && (
        <Text
          variant="detail"
          color="secondary"
          style={[styles.remedy, hasTile && styles.remedyAfterTile]}
        >
          {remedy}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  check: { paddingHorizontal: 10 },
  button: { paddingHorizontal: 10 },
  remedy: {
    marginTop: -spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.md,
  },
  remedyAfterTile: { paddingLeft: 68 },
});
