import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "../../../common/components/Button";
import { Text } from "../../../common/components/Text";
import { spacing, TOUCH_TARGET_SIZE } from "../../../common/theme/tokens";

export interface MemberSection {
  title: string;
  action?: Pick<ButtonProps, "label" | "onPress">;
}

export function MemberSectionHeader({
  title,
  action,
}: MemberSection): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="detailStrong"
        color="secondary"
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button isCompact variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET_SIZE,
    marginRight: -spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
