import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
  /** A string, or an element that takes the title's position. */
  title?: ReactNode;
  leading?: "back" | "close" | "none";
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** The trailing actions. */
  children?: ReactNode;
}

export function AppBar({
  title,
  leading = "back",
  onLeadingPress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {leading !== "none" && (
        <IconButton
          icon={leading === "back" ? "arrow-left" : "close"}
          accessibilityLabel={t(`common.${leading}`)}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      )}
      <View style={[styles.title, leading === "none" && styles.leadingTitle]}>
        {typeof title === "string" ? (
          <Text role="heading" variant="appBar" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  leadingTitle: { paddingLeft: spacing.md },
});
