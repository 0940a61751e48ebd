import sumBy from "lodash/sumBy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { FilterPill } from "../../../common/components/FilterPill";
import { IconButton } from "../../../common/components/IconButton";
import { IconTile } from "../../../common/components/IconTile";
import { Screen } from "../../../common/components/Screen";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { SearchBar } from "../../../common/components/SearchBar";
import { StateMessage } from "../../../common/components/StateMessage";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import { spacing } from "../../../common/theme/tokens";
import type { HistoryItem } from "../../../domain/history/historyBatch";
import { QueryContent } from "../../Projects/components/QueryContent";
import { useFileOpener } from "../../Projects/hooks/useFileOpener";
import { ConfirmRestoreDialog } from "../components/ConfirmRestoreDialog";
import { HistoryList } from "../components/HistoryList";
import { ItemDetailsSheet } from "../components/ItemDetailsSheet";
import { RestoreProgress } from "../components/RestoreProgress";
import { type BatchSummary, countRestorable } from "../historyRows";
import { type ProjectHistory, useHistory } from "../hooks/useHistory";
import { useRestore } from "../hooks/useRestore";

/** A quicker restore ends before its progress could be read. */
const PROGRESS_DELAY_MS = 300;

export function HistoryScreen({ route }: ScreenProps<"History">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const historyQuery = useHistory(projectId);
  const openFile = useFileOpener(projectId);
  // Null while the search bar is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [showsOnlyProblems, setShowsOnlyProblems] = useState(false);
  const [detailsItem, setDetailsItem] = useState<HistoryItem | null>(null);
  const [pendingBatch, setPendingBatch] = useState<BatchSummary | null>(null);
  const { startRestore, ...batch } = useRestore(projectId, () =>
    setShowsOnlyProblems(true),
  );
  const showsProgress = useDelayedFlag(batch.isRunning, PROGRESS_DELAY_MS);
  const listQuery = query ?? "";
  const batches = historyQuery.data?.batches ?? [];
  const problemCount = sumBy(
    batches,
    ({ counts }) => counts.blocked + counts.missing,
  );
  // The filter's pill goes with the last problem.
  if (showsOnlyProblems && problemCount === 0) setShowsOnlyProblems(false);

  function restoreItem({ record }: HistoryItem): void {
    startRestore({ kind: "file", fileId: record.fileId });
  }

  function renderHistory(history: ProjectHistory): ReactElement {
    if (history.batches.length === 0) {
      return (
        <ScrollContent isCentered>
          <StateMessage
            artwork={<IconTile isHero icon="history" />}
            title={t("history.empty.title")}
            message={t("history.empty.message")}
          />
        </ScrollContent>
      );
    }
    return (
      <>
        {problemCount > 0 && (
          <View style={styles.filters}>
            <FilterPill
              role="checkbox"
              icon="alert-outline"
              label={t("history.onlyProblems", { count: problemCount })}
              isSelected={showsOnlyProblems}
              onPress={() => setShowsOnlyProblems(!showsOnlyProblems)}
            />
          </View>
        )}
        <HistoryList
          // Another filter starts at the top, with its batches expanded.
          key={`${listQuery.trim() === ""} ${showsOnlyProblems}`}
          history={history}
          query={listQuery}
          showsOnlyProblems={showsOnlyProblems}
          isRestoreDisabled={batch.isRunning}
          onShowDetails={setDetailsItem}
          onRestoreItem={restoreItem}
          onRestoreBatch={setPendingBatch}
        />
        {detailsItem && (
          <ItemDetailsSheet
            item={detailsItem}
            rootName={history.directoryName}
            isRestoreDisabled={batch.isRunning}
            onOpen={() => openFile(detailsItem.record.fileId)}
            onRestore={() => restoreItem(detailsItem)}
            onDismiss={() => setDetailsItem(null)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        query === null ? (
          <AppBar title={t("history.title")}>
            {batches.length > 0 && (
              <IconButton
                icon="magnify"
                accessibilityLabel={t("common.search")}
                onPress={() => setQuery("")}
              />
            )}
          </AppBar>
        ) : (
          <SearchBar
            label={t("history.search")}
            query={query}
            onChangeQuery={setQuery}
            onClose={() => setQuery(null)}
          />
        )
      }
      footer={showsProgress && <RestoreProgress batch={batch} />}
    >
      <QueryContent query={historyQuery}>{renderHistory}</QueryContent>
      {pendingBatch && (
        <ConfirmRestoreDialog
          fileCount={countRestorable(pendingBatch)}
          onConfirm={() =>
            startRestore({ kind: "batch", batchId: pendingBatch.batchId })
          }
          onDismiss={() => setPendingBatch(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    alignItems: "flex-start",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
