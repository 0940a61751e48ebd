import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { SwitchIndicator } from "./SwitchIndicator";
import { Text, type TextColor } from "./Text";
import { Touchable } from "./Touchable";

const SELECTION_ICONS = {
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
  radio: ["radiobox-blank", "radiobox-marked"],
} satisfies Record<string, [unchecked: IconName, checked: IconName]>;

interface Props {
  title: string;
  subtitle?: string;
  subtitleColor?: TextColor;
  /** Usually an IconTile or a FileTypeTile. */
  leading?: ReactNode;
  /** Sits outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a checkbox, a radio button or a switch. */
  selection?: {
    role: keyof typeof SELECTION_ICONS | "switch";
    isChecked: boolean;
  };
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = "secondary",
  leading,
  trailing,
  hasChevron = false,
  selection,
  onPress,
  isDisabled = false,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron && <Icon name="chevron-right" color="secondary" />}
      {selection?.role === "switch" && (
        <SwitchIndicator isOn={selection.isChecked} />
      )}
      {selection && selection.role !== "switch" && (
        <Icon
          name={SELECTION_ICONS[selection.role][selection.isChecked ? 1 : 0]}
          size={24}
          color={selection.isChecked ? "primary" : "secondary"}
        />
      )}
    </>
  );
  const contentStyle = [
    styles.content,
    Boolean(trailing) && styles.contentBeforeTrailing,
    isDisabled && styles.disabled,
  ];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={selection?.role ?? "button"}
          accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
          aria-checked={selection?.isChecked}
          disabled={isDisabled}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  contentBeforeTrailing: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: 1 },
  trailing: { maxWidth: "45%", paddingRight: spacing.xs },
  disabled: { opacity: 0.5 },
});
