import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { SheafArtwork } from "../../../common/components/SheafArtwork";
import { StateMessage } from "../../../common/components/StateMessage";
import { spacing } from "../../../common/theme/tokens";
import type { FamilyListState } from "../hooks/useFamilyList";
import { NoMatchMessage } from "./NoMatchMessage";

/** Says why the list is empty, and offers the option that fills it. */
export function EmptyFamilyList({
  list,
}: {
  list: FamilyListState;
}): ReactElement {
  const { t } = useTranslation();
  const { options, changeOptions, singleFileCount } = list;
  const query = options.query?.trim() ?? "";
  const queryMessage = t("families.noMatch.query", { query });

  if (options.filter !== "all") {
    return (
      <NoMatchMessage
        message={query ? queryMessage : t(`families.noMatch.${options.filter}`)}
      >
        <Button
          variant="tonal"
          label={t("families.noMatch.showAll")}
          onPress={() => changeOptions({ filter: "all" })}
        />
      </NoMatchMessage>
    );
  }

  const showSinglesButton = singleFileCount > 0 && (
    <Button
      variant="tonal"
      label={t("families.noMatch.showSingles", { count: singleFileCount })}
      onPress={() => changeOptions({ hidesSingles: false })}
    />
  );
  if (query) {
    return (
      <NoMatchMessage
        message={
          singleFileCount > 0 ? t("families.noMatch.onlySingles") : queryMessage
        }
      >
        {showSinglesButton}
      </NoMatchMessage>
    );
  }
  return (
    <View style={styles.tidy}>
      <StateMessage
        artwork={<SheafArtwork />}
        title={t("families.tidy.title")}
        message={t("families.tidy.noVersions")}
      >
        {showSinglesButton}
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({ tidy: { marginTop: spacing.xl } });
