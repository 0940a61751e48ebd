import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "../../../common/components/ActionSheet";
import { AppBar } from "../../../common/components/AppBar";
import { IconButton } from "../../../common/components/IconButton";
import { SearchBar } from "../../../common/components/SearchBar";
import { FAMILY_SORTS } from "../../../domain/families/familyList";
import { useProject } from "../../Projects/hooks/useProjects";
import type { FamilyListState } from "../hooks/useFamilyList";
import { FamiliesMenu } from "./FamiliesMenu";

interface Props {
  projectId: string;
  list: FamilyListState;
}

export function FamiliesAppBar({ projectId, list }: Props): ReactElement {
  const { t } = useTranslation();
  const { options, changeOptions } = list;
  const project = useProject(projectId).data;
  const [openSheet, setOpenSheet] = useState<"sort" | "menu" | null>(null);
  const title = project?.name ?? t("families.title");
  const closeSheet = (): void => setOpenSheet(null);
  const closeSearch = (): void => changeOptions({ query: null });

  // The system's Back closes the search before it leaves the screen.
  usePreventRemove(useIsFocused() && options.query !== null, closeSearch);

  if (options.query !== null) {
    return (
      <SearchBar
        label={t("families.search")}
        query={options.query}
        onChangeQuery={(query) => changeOptions({ query })}
        onClose={closeSearch}
      />
    );
  }
  return (
    <AppBar title={title}>
      <IconButton
        icon="magnify"
        accessibilityLabel={t("common.search")}
        onPress={() => changeOptions({ query: "" })}
      />
      <IconButton
        icon="sort-variant"
        accessibilityLabel={t("families.sort.title")}
        onPress={() => setOpenSheet("sort")}
      />
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={t("common.moreActions")}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        isVisible={openSheet === "sort"}
        title={t("families.sort.title")}
        onDismiss={closeSheet}
        actions={FAMILY_SORTS.map((sort) => ({
          label: t(`families.sort.${sort}`),
          description: t(`families.sort.${sort}Hint`),
          isSelected: sort === options.sort,
          onPress: () => changeOptions({ sort }),
        }))}
      />
      <FamiliesMenu
        projectId={projectId}
        isVisible={openSheet === "menu"}
        title={title}
        onDismiss={closeSheet}
      />
    </AppBar>
  );
}
