import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { spacing } from "../../../common/theme/tokens";

export function DirectoryLine({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="folder-outline" size={16} color="secondary" />
      <Text variant="detail" color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
