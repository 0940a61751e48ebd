import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/palettes";
import { radii, spacing } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  /** "solid" is filled with the primary colour. */
  tone: Tone | "solid";
  icon?: IconName;
}

/** A read-only badge. */
export function Chip({ label, tone, icon }: Props): ReactElement {
  const palette = usePalette();
  const color = tone === "solid" ? "onPrimary" : tone;
  const backgroundColor =
    tone === "solid" ? palette.primary : palette.tones[tone].container;
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="chip" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChipRowProps {
  isCentered?: boolean;
  children: ReactNode;
}

export function ChipRow({
  isCentered = false,
  children,
}: ChipRowProps): ReactElement {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  centered: { justifyContent: "center" },
});
