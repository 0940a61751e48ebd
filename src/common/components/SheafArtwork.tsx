import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "../theme/usePalette";

const LINE_WIDTHS = [64, 64, 44];

function Page({ transform }: { transform?: string }): ReactElement {
  const palette = usePalette();
  return (
    <G transform={transform}>
      <Rect
        x={52}
        y={34}
        width={96}
        height={124}
        rx={13}
        fill={palette.surface}
        stroke={palette.primary}
        strokeOpacity={0.4}
        strokeWidth={2}
      />
      <Rect x={68} y={56} width={42} height={8} rx={4} fill={palette.primary} />
      {LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={68}
          y={76 + index * 14}
          width={width}
          height={6}
          rx={3}
          fill={palette.border}
        />
      ))}
    </G>
  );
}

/** A fan of pages with a signed one on top. */
export function SheafArtwork({ size = 200 }: { size?: number }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle
          cx={100}
          cy={100}
          r={96}
          fill={palette.tones.accent.container}
        />
        <Page transform="translate(-30 10) rotate(-14 100 96)" />
        <Page transform="translate(30 10) rotate(14 100 96)" />
        <Page />
        <Path
          d="M68 140c3-14 8-16 11-5s6 5 9-2 6-2 8 3"
          fill="none"
          stroke={palette.primary}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
        <Circle cx={144} cy={150} r={21} fill={palette.primary} />
        <Path
          d="M135 150l7 7 12-14"
          fill="none"
          stroke={palette.onPrimary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
