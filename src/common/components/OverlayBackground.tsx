import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useOverlayCount } from "../hooks/useOverlayCount";

/**
 * Hides `children` from screen readers while an overlay is open. `aria-modal`
 * does not: Android ignores it, and on iOS it hides only a view's siblings.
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
      accessibilityElementsHidden={isCovered}
      collapsable={false}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
