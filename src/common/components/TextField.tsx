import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii, spacing, typography } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";
import { Text } from "./Text";

interface Props {
  label: string;
  value: string;
  maxLength: number;
  error: string | null;
  onChangeText: (value: string) => void;
  onSubmit: () => void;
}

/** The only field of a dialog, so it takes focus. */
export function TextField({
  label,
  value,
  maxLength,
  error,
  onChangeText,
  onSubmit,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="detailStrong">{label}</Text>
      <TextInput
        accessibilityLabel={label}
        value={value}
        maxLength={maxLength}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        cursorColor={palette.primary}
        style={[styles.input, error !== null && styles.invalidInput]}
      />
      {error !== null && (
        <Text variant="detail" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: 6, marginTop: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: palette.primary,
    borderRadius: radii.tile,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
  },
  invalidInput: { borderColor: palette.tones.error.foreground },
}));
