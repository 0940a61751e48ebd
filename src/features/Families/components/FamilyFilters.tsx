import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { FilterPill } from "../../../common/components/FilterPill";
import { spacing } from "../../../common/theme/tokens";
import type { FamilyFilter } from "../../../domain/families/familyList";
import type { FamilyListState } from "../hooks/useFamilyList";

export function FamilyFilters({
  list,
}: {
  list: FamilyListState;
}): ReactElement {
  const { t } = useTranslation();
  const { options, changeOptions, familiesByFilter, singleFileCount } = list;
  const filters: FamilyFilter[] = ["all", "lowConfidence", "edited"];
  if (familiesByFilter.newFiles.length > 0 || options.filter === "newFiles") {
    filters.splice(1, 0, "newFiles");
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {filters.map((filter) => (
        <FilterPill
          key={filter}
          role="radio"
          label={t(`families.filter.${filter}`, {
            count: familiesByFilter[filter].length,
          })}
          isSelected={filter === options.filter}
          onPress={() => changeOptions({ filter })}
        />
      ))}
      {singleFileCount > 0 && (
        <FilterPill
          role="checkbox"
          label={t("families.filter.singleFiles", { count: singleFileCount })}
          isSelected={!options.hidesSingles}
          onPress={() => changeOptions({ hidesSingles: !options.hidesSingles })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The pills scroll to the edges of the screen, past the list's gutter.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  pills: { gap: 6, paddingHorizontal: spacing.lg },
});
