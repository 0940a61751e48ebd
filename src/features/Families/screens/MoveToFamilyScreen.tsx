import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { IconTile } from "../../../common/components/IconTile";
import { Screen } from "../../../common/components/Screen";
import { SearchBar } from "../../../common/components/SearchBar";
import { StateMessage } from "../../../common/components/StateMessage";
import { Text } from "../../../common/components/Text";
import { spacing } from "../../../common/theme/tokens";
import { searchFamilies } from "../../../domain/families/familyList";
import type { Family } from "../../../domain/model/family";
import { QueryContent } from "../../Projects/components/QueryContent";
import { FamilyList } from "../components/FamilyList";
import { NoMatchMessage } from "../components/NoMatchMessage";
import { useFamilies, useFamily } from "../hooks/familyQueries";
import { useEditActions } from "../hooks/useEditActions";

export function MoveToFamilyScreen({
  navigation,
  route,
}: ScreenProps<"MoveToFamily">): ReactElement {
  const { projectId, familyId, fileId } = route.params;
  const { t } = useTranslation();
  const { submitEdit } = useEditActions(projectId);
  const familiesQuery = useFamilies(projectId);
  const members = useFamily(projectId, familyId).data?.files;
  const name = members?.find(({ id }) => id === fileId)?.name;
  const [query, setQuery] = useState("");
  const trimmedQuery = query.trim();
  const targetFamilies = useMemo(
    () =>
      searchFamilies(familiesQuery.data ?? [], trimmedQuery).filter(
        ({ id }) => id !== familyId,
      ),
    [familiesQuery.data, trimmedQuery, familyId],
  );

  function moveFile(target: Family): void {
    // A second tap can land while the screen is closing.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    void submitEdit({
      kind: "moveToFamily",
      fileId,
      targetFamilyId: target.id,
    });
  }

  const header = (
    <Text variant="detail" color="secondary" style={styles.message}>
      {name !== undefined && t("families.picker.message", { name })}
    </Text>
  );
  const emptyState = trimmedQuery ? (
    <NoMatchMessage
      message={t("families.noMatch.query", { query: trimmedQuery })}
    />
  ) : (
    <StateMessage
      artwork={<IconTile isHero icon="call-split" />}
      title={t("families.picker.emptyTitle")}
      message={t("families.picker.emptyMessage")}
    />
  );
  return (
    <Screen
      header={<AppBar leading="close" title={t("families.picker.title")} />}
    >
      <SearchBar
        label={t("families.search")}
        query={query}
        onChangeQuery={setQuery}
      />
      <QueryContent query={familiesQuery}>
        {() => (
          <FamilyList
            hasChips={false}
            families={targetFamilies}
            scrollResetKey={trimmedQuery}
            header={header}
            emptyState={emptyState}
            onPress={moveFile}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
