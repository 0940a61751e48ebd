import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "../../../common/components/Touchable";

interface Props extends Omit<ComponentProps<typeof Touchable>, "style"> {
  /** The row's PaneCells. */
  children: ReactNode;
}

/**
 * Both cells repeat one name. The button covers them instead of containing
 * them, so that assistive technology gets its label alone.
 */
export function PaneButton({
  children,
  ...touchableProps
}: Props): ReactElement {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Touchable {...touchableProps} style={StyleSheet.absoluteFill}>
        {null}
      </Touchable>
    </View>
  );
}
