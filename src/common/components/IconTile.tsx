import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/palettes";
import { radii } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";
import { Icon, type IconName } from "./Icon";

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A large circle for the top of a state screen. */
  isHero?: boolean;
}

export function IconTile({
  icon,
  tone = "accent",
  isHero = false,
}: IconTileProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].container;
  return (
    <View style={[styles.tile, isHero && styles.hero, { backgroundColor }]}>
      <Icon name={icon} size={isHero ? 48 : 22} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  hero: { width: 104, height: 104, borderRadius: radii.pill },
});
