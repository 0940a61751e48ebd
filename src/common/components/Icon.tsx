import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactElement } from "react";
import { usePalette } from "../theme/usePalette";
import { getTextColor, type TextColor } from "./Text";

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: screen readers skip it, so its parent carries the label. */
export function Icon({ name, size = 22, color = "text" }: Props): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={getTextColor(palette, color)}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
