import { NotoSansSC_400Regular } from "@expo-google-fonts/noto-sans-sc/400Regular";
import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_600SemiBold } from "@expo-google-fonts/noto-sans/600SemiBold";
import type { FontName } from "./pdf/fontLoader";

/** Asset ids only. A font's bytes are read when a PDF first needs them. */
export const FONT_ASSETS: Record<FontName, number> = {
  regular: NotoSans_400Regular,
  semibold: NotoSans_600SemiBold,
  cjk: NotoSansSC_400Regular,
};
