import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { IconButton } from "../../../common/components/IconButton";
import { spacing } from "../../../common/theme/tokens";
import type { FileEntry } from "../../../domain/model/file";
import { getRoleActions, type MemberAction } from "./memberActions";

interface Props {
  file: FileEntry;
  onAction: (action: MemberAction) => void;
}

export function MemberButtons({ file, onAction }: Props): ReactElement {
  const { t } = useTranslation();
  const isInReview = file.location === "review";
  const actions = isInReview ? (["restore"] as const) : getRoleActions(file);
  const hasOpenIcon = actions.length > 0;

  function getLabel(action: string): string {
    return t("families.action.forFile", { action, name: file.name });
  }

  return (
    <View style={styles.row}>
      <View style={styles.buttons}>
        {(hasOpenIcon ? actions : (["open"] as const)).map((action) => (
          <Button
            key={action}
            isCompact
            variant="tonal"
            icon={action === "open" ? "eye-outline" : undefined}
            label={t(`families.action.${action}`)}
            accessibilityLabel={getLabel(t(`families.action.${action}`))}
            onPress={() => onAction(action)}
          />
        ))}
      </View>
      {hasOpenIcon && (
        <IconButton
          icon="eye-outline"
          color="secondary"
          accessibilityLabel={getLabel(t("families.action.open"))}
          onPress={() => onAction("open")}
        />
      )}
      {!isInReview && (
        <IconButton
          icon="dots-vertical"
          color="secondary"
          accessibilityLabel={getLabel(t("common.moreActions"))}
          onPress={() => onAction("showMenu")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    paddingLeft: 14,
    paddingRight: 2,
    paddingBottom: spacing.md,
  },
  buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
