import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import xor from "lodash/xor";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useAppNavigation } from "../../../app/routes";
import { ActionSheet } from "../../../common/components/ActionSheet";
import { IconButton } from "../../../common/components/IconButton";
import type { CleanupPlan } from "../../../domain/model/plan";
import { useEditActions } from "../../Families/hooks/useEditActions";
import { formatLocation } from "../formatLocation";
import { listPlanRows, type PlanRow } from "../planRows";
import { buildPlanTree, type PlanDirectory } from "../planTree";
import { CENTER_PERCENT } from "./PaneDivider";
import { PlanDirectoryRow } from "./PlanDirectoryRow";
import { PlanFileRow } from "./PlanFileRow";
import { PlanPanes } from "./PlanPanes";

/** Every mounted row follows the divider, so few stay mounted off screen. */
const MAX_RECYCLED_ROW_COUNT = 20;

interface Props {
  plan: CleanupPlan;
  directoryName: string;
  showsOnlyMoves: boolean;
}

export function PlanList({
  plan,
  directoryName,
  showsOnlyMoves,
}: Props): ReactElement {
  const { projectId } = plan;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { submitEdit } = useEditActions(projectId);
  const dividerPercent = useSharedValue(CENTER_PERCENT);
  const [collapsedPaths, setCollapsedPaths] = useState<string[]>([]);
  const [menuDirectory, setMenuDirectory] = useState<PlanDirectory | null>(
    null,
  );
  const root = useMemo(() => buildPlanTree(plan), [plan]);
  const rows = useMemo(
    () =>
      listPlanRows(root, {
        showsOnlyMoves,
        collapsedPaths: new Set(collapsedPaths),
      }),
    [root, showsOnlyMoves, collapsedPaths],
  );
  const canCollapse = rows.some(
    (row) => row.kind === "directory" && row.isExpanded,
  );

  const renderRow = useCallback<ListRenderItem<PlanRow>>(
    ({ item: row }) =>
      row.kind === "directory" ? (
        <PlanDirectoryRow
          directory={row.directory}
          isExpanded={row.isExpanded}
          dividerPercent={dividerPercent}
          onToggle={(path) => setCollapsedPaths((paths) => xor(paths, [path]))}
          onShowMenu={setMenuDirectory}
        />
      ) : (
        <PlanFileRow
          file={row}
          dividerPercent={dividerPercent}
          onOpenFamily={(familyId) =>
            navigation.navigate("FamilyDetail", { projectId, familyId })
          }
        />
      ),
    [dividerPercent, navigation, projectId],
  );

  return (
    <PlanPanes
      dividerPercent={dividerPercent}
      originalTitle={directoryName}
      reviewTitle={plan.reviewDirectoryName}
      action={
        root.directories.length > 0 && (
          <IconButton
            icon={
              canCollapse ? "unfold-less-horizontal" : "unfold-more-horizontal"
            }
            color="secondary"
            accessibilityLabel={t(
              canCollapse ? "plan.panes.collapseAll" : "plan.panes.expandAll",
            )}
            onPress={() =>
              setCollapsedPaths(
                canCollapse ? root.directories.map(({ path }) => path) : [],
              )
            }
          />
        )
      }
    >
      <View style={styles.list}>
        <FlashList
          key={String(showsOnlyMoves)}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.kind}
          maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
          renderItem={renderRow}
        />
      </View>
      {menuDirectory && (
        <ActionSheet
          isVisible
          title={formatLocation("", menuDirectory.path)}
          onDismiss={() => setMenuDirectory(null)}
          actions={[
            {
              icon: "folder-lock-outline",
              label: t("plan.directory.leaveAlone"),
              description: t("plan.directory.leaveAloneHint", {
                count: menuDirectory.moveCount,
              }),
              onPress: () =>
                void submitEdit({
                  kind: "keepDirectory",
                  directoryPath: menuDirectory.path,
                }),
            },
          ]}
        />
      )}
    </PlanPanes>
  );
}

const styles = StyleSheet.create({
  // A first row with a top border shares the header's bottom border.
  list: { flex: 1, marginTop: -1 },
});
