import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles } from "../theme/createThemedStyles";

/** Two soft corner shapes behind screens that have little content. */
export function Backdrop(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[styles.shape, styles.topShape]} />
      <View style={[styles.shape, styles.bottomShape]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { overflow: "hidden", pointerEvents: "none" },
  shape: {
    position: "absolute",
    width: 340,
    height: 240,
    borderRadius: 88,
    backgroundColor: palette.backdropShape,
  },
  topShape: { top: -128, right: -96, transform: [{ rotate: "10deg" }] },
  bottomShape: { bottom: -120, left: -130, transform: [{ rotate: "-8deg" }] },
}));
