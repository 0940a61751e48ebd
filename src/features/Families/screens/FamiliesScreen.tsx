import { type ReactElement, useCallback, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "../../../app/routes";
import { Button } from "../../../common/components/Button";
import { Screen } from "../../../common/components/Screen";
import { useSnackbar } from "../../../common/hooks/useSnackbar";
import { getFamilyTotals } from "../../../domain/families/familyList";
import type { Family } from "../../../domain/model/family";
import { QueryContent } from "../../Projects/components/QueryContent";
import { EmptyFamilyList } from "../components/EmptyFamilyList";
import { FamiliesAppBar } from "../components/FamiliesAppBar";
import { FamiliesOverview } from "../components/FamiliesOverview";
import { FamilyFilters } from "../components/FamilyFilters";
import { FamilyList } from "../components/FamilyList";
import { useFamilies } from "../hooks/familyQueries";
import { useFamilyList } from "../hooks/useFamilyList";

export function FamiliesScreen({
  navigation,
  route,
}: ScreenProps<"Families">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const familiesQuery = useFamilies(projectId);
  const families = familiesQuery.data;
  const totals = useMemo(() => getFamilyTotals(families ?? []), [families]);
  const list = useFamilyList(families);
  const { filter, query, hidesSingles } = list.options;
  const visibleFamilies = list.familiesByFilter[filter];
  const isSearching = query !== null;
  const hasFilters =
    totals.familyCount > 0 || !hidesSingles || filter !== "all";

  // An Undo must not outlive the project's screens, which a rescan also closes.
  const { hideSnackbar } = useSnackbar();
  useEffect(() => hideSnackbar, [hideSnackbar]);

  const openFamily = useCallback(
    ({ id }: Family) =>
      navigation.navigate("FamilyDetail", {
        projectId,
        familyId: id,
        familyIds: visibleFamilies.map((family) => family.id),
      }),
    [navigation, projectId, visibleFamilies],
  );

  const header = (
    <View style={styles.header}>
      {!isSearching && (
        <FamiliesOverview projectId={projectId} totals={totals} list={list} />
      )}
      {hasFilters && <FamilyFilters list={list} />}
    </View>
  );
  const footer = families && !isSearching && (
    <Button
      variant={totals.pendingFileCount > 0 ? "primary" : "tonal"}
      label={t("families.buildPlan")}
      trailingIcon="arrow-right"
      onPress={() => navigation.navigate("Plan", { projectId })}
    />
  );
  return (
    <Screen
      header={<FamiliesAppBar projectId={projectId} list={list} />}
      footer={footer}
    >
      <QueryContent query={familiesQuery}>
        {() => (
          <FamilyList
            hasChips
            families={visibleFamilies}
            scrollResetKey={list.options}
            header={header}
            emptyState={<EmptyFamilyList list={list} />}
            onPress={openFamily}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: 6 } });
