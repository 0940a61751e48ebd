import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { IconButton } from "../../../common/components/IconButton";
import { spacing } from "../../../common/theme/tokens";
import type { FileEntry } from "../../../domain/model/file";
import { getRoleActions, type MemberAction } from "./memberActions";

/** Fits a label's longest word. Below it, the buttons stack. */
const MIN_BUTTON_WIDTH = 82;

type ButtonAction = Exclude<MemberAction, "showMenu">;

interface Props {
  file: FileEntry;
  onAction: (action: MemberAction) => void;
}

function getButtonActions(file: FileEntry): ButtonAction[] {
  if (file.location === "review") return ["restore"];
  return file.role === "keep" ? ["open"] : getRoleActions(file);
}

export function MemberButtons({ file, onAction }: Props): ReactElement {
  const { t } = useTranslation();
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const actions = getButtonActions(file);

  function getLabel(action: string): string {
    return t("families.action.forFile", { action, name: file.name });
  }

  return (
    <View style={styles.row}>
      <View style={styles.buttons}>
        {actions.map((action) => (
          <Button
            key={action}
            isCompact
            variant="tonal"
            icon={action === "open" ? "eye-outline" : undefined}
            label={t(`families.action.${action}`)}
            accessibilityLabel={getLabel(t(`families.action.${action}`))}
            onPress={() => onAction(action)}
            style={actions.length > 1 && [styles.pairedButton, { flexBasis }]}
          />
        ))}
      </View>
      {!actions.includes("open") && (
        <IconButton
          icon="eye-outline"
          color="secondary"
          accessibilityLabel={getLabel(t("families.action.open"))}
          onPress={() => onAction("open")}
        />
      )}
      {file.location === "original" && (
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
    alignItems: "center",
    paddingLeft: 14,
    paddingRight: 2,
    paddingBottom: spacing.md,
  },
  buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  pairedButton: {
    flexGrow: 1,
    maxWidth: 200,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
