import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/palettes";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** An inline notice. */
export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones[tone].container;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} />
      </View>
      <View style={[styles.texts, action && styles.textsAboveAction]}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="detail" color={tone}>
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="detailStrong" color={tone} style={styles.label}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} color={tone} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color={tone}
          accessibilityLabel={t("common.close")}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", borderRadius: radii.card },
  icon: { paddingTop: 13, paddingLeft: 14 },
  texts: {
    flex: 1,
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
  textsAboveAction: { paddingBottom: 0 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1 },
});
