import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { Button } from "../../../common/components/Button";
import { Screen } from "../../../common/components/Screen";
import { Text } from "../../../common/components/Text";
import { spacing } from "../../../common/theme/tokens";
import { QueryContent } from "../../Projects/components/QueryContent";
import { ConfirmMoveDialog } from "../components/ConfirmMoveDialog";
import { EmptyPlan } from "../components/EmptyPlan";
import { OnlyMovesToggle } from "../components/OnlyMovesToggle";
import { PlanList } from "../components/PlanList";
import { PlanTotals } from "../components/PlanTotals";
import { type PlanOverview, usePlan } from "../hooks/usePlan";

export function PlanScreen({
  route,
  navigation,
}: ScreenProps<"Plan">): ReactElement {
  const { t } = useTranslation();
  const query = usePlan(route.params.projectId);
  const [showsOnlyMoves, setShowsOnlyMoves] = useState(false);
  // A snapshot, so that a rebuild cannot change what is being confirmed.
  const [pendingOverview, setPendingOverview] = useState<PlanOverview | null>(
    null,
  );
  const hasMoves = query.isSuccess && query.data.plan.moves.length > 0;

  function renderFooter(): ReactNode {
    if (!query.isSuccess) return null;
    if (!hasMoves) {
      return (
        <Button
          variant="tonal"
          label={t("plan.empty.back")}
          onPress={() => navigation.goBack()}
        />
      );
    }
    return (
      <>
        <Text variant="detail" color="secondary" align="center">
          {t("plan.disclaimer")}
        </Text>
        <Button
          label={t("plan.confirmMove")}
          isBusy={query.isFetching}
          onPress={() => setPendingOverview(query.data)}
        />
      </>
    );
  }

  return (
    <Screen
      header={
        <AppBar title={t("plan.title")}>
          {hasMoves && (
            <OnlyMovesToggle
              isSelected={showsOnlyMoves}
              onToggle={() => setShowsOnlyMoves(!showsOnlyMoves)}
            />
          )}
        </AppBar>
      }
      footer={renderFooter()}
    >
      <QueryContent query={query}>
        {({ plan, directoryName }) =>
          hasMoves ? (
            <View style={styles.content}>
              <PlanTotals plan={plan} />
              <PlanList
                plan={plan}
                directoryName={directoryName}
                showsOnlyMoves={showsOnlyMoves}
              />
            </View>
          ) : (
            <EmptyPlan plan={plan} />
          )
        }
      </QueryContent>
      {pendingOverview && (
        <ConfirmMoveDialog
          overview={pendingOverview}
          onDismiss={() => setPendingOverview(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
