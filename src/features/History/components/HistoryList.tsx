import { FlashList } from "@shopify/flash-list";
import xor from "lodash/xor";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardSegment } from "../../../common/components/Card";
import { IconTile } from "../../../common/components/IconTile";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { StateMessage } from "../../../common/components/StateMessage";
import { spacing } from "../../../common/theme/tokens";
import type { HistoryItem } from "../../../domain/history/historyBatch";
import {
  type BatchSummary,
  countRestorable,
  createItemFilter,
  type HistoryRow,
  listHistoryRows,
} from "../historyRows";
import type { ProjectHistory } from "../hooks/useHistory";
import { BatchRow } from "./BatchRow";
import { HistoryItemRow } from "./HistoryItemRow";

interface Props {
  history: ProjectHistory;
  query: string;
  showsOnlyProblems: boolean;
  isRestoreDisabled: boolean;
  onShowDetails: (item: HistoryItem) => void;
  onRestoreItem: (item: HistoryItem) => void;
  onRestoreBatch: (batch: BatchSummary) => void;
}

export function HistoryList({
  history: { batches, directoryName },
  query,
  showsOnlyProblems,
  isRestoreDisabled,
  onShowDetails,
  onRestoreItem,
  onRestoreBatch,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [toggledBatchIds, setToggledBatchIds] = useState<string[]>([]);
  const filter = useMemo(
    () => createItemFilter(query, showsOnlyProblems),
    [query, showsOnlyProblems],
  );
  const rows = useMemo(
    () => listHistoryRows(batches, toggledBatchIds, filter),
    [batches, toggledBatchIds, filter],
  );

  function renderRowContent(row: HistoryRow): ReactElement {
    if (row.kind === "item") {
      return (
        <HistoryItemRow
          item={row.item}
          rootName={directoryName}
          isRestoreDisabled={isRestoreDisabled}
          onShowDetails={() => onShowDetails(row.item)}
          onRestore={() => onRestoreItem(row.item)}
        />
      );
    }
    // Beside a filtered list, "all" would read as the visible files only.
    const canRestoreAll = filter === null && countRestorable(row.batch) > 0;
    return (
      <BatchRow
        batch={row.batch}
        isExpanded={row.isExpanded}
        isRestoreDisabled={isRestoreDisabled}
        onToggle={() =>
          setToggledBatchIds(xor(toggledBatchIds, [row.batch.batchId]))
        }
        onRestore={canRestoreAll ? () => onRestoreBatch(row.batch) : undefined}
      />
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollContent isCentered>
        <StateMessage
          artwork={
            <IconTile isHero icon="file-search-outline" tone="neutral" />
          }
          title={t("history.noMatch.title")}
          message={t("history.noMatch.message", { query })}
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) => (
        <CardSegment
          isFirst={row.kind === "batch"}
          isLast={row.isLast}
          style={row.isLast && styles.lastRow}
        >
          {renderRowContent(row)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the snackbar.
  content: { paddingHorizontal: spacing.lg, paddingBottom: 64 },
  lastRow: { marginBottom: spacing.md },
});
