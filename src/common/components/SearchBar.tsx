import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii, spacing, TOUCH_TARGET_SIZE, typography } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props {
  /** Also the placeholder. */
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** With it, the bar replaces the AppBar and takes focus. */
  onClose?: () => void;
}

export function SearchBar({
  label,
  query,
  onChangeQuery,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      {onClose ? (
        <IconButton
          icon="arrow-left"
          accessibilityLabel={t("common.closeSearch")}
          onPress={onClose}
        />
      ) : (
        <View style={styles.icon}>
          <Icon name="magnify" color="secondary" />
        </View>
      )}
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.primary}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={onClose !== undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="close"
          color="secondary"
          accessibilityLabel={t("common.clearSearch")}
          onPress={() => onChangeQuery("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
  icon: { width: TOUCH_TARGET_SIZE, alignItems: "center" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: spacing.lg,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
  },
}));
