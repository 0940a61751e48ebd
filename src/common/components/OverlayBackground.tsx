import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useOverlayCount } from "../hooks/useOverlayCount";

/**
 * Hides `children` from TalkBack while an overlay is open. Android has no
 * equivalent of the `aria-modal` that does this for VoiceOver.
 */
export function OverlayBackground({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isCovered = useOverlayCount() > 0;
  return (
    <View
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      collapsable={false}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
