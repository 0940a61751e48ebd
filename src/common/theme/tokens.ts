import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 12, card: 16, dialog: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;

/** Content is centred at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 720;

export const TRANSITION_MS = 180;

export const DOUBLE_TAP_TIMEOUT_MS = 300;

export const fontFamilies = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

const { regular, semibold, bold } = fontFamilies;

export const typography = {
  display: {
    fontFamily: bold,
    fontSize: 38,
    lineHeight: 46,
    letterSpacing: -1,
  },
  title: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  figure: {
    fontFamily: bold,
    fontSize: 21,
    lineHeight: 27,
    letterSpacing: -0.3,
  },
  appBar: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  detailStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
