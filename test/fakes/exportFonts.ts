import { readFile } from "node:fs/promises";
import type { FontName } from "../../src/infrastructure/export/pdf/fontLoader";

const FONT_PATHS: Record<FontName, string> = {
  regular: "noto-sans/400Regular/NotoSans_400Regular.ttf",
  semibold: "noto-sans/600SemiBold/NotoSans_600SemiBold.ttf",
  cjk: "noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf",
};

/** Reads the files that the app ships as assets from node_modules. */
export async function loadPackageFont(name: FontName): Promise<Uint8Array> {
  const path = `${__dirname}/../../node_modules/@expo-google-fonts/${FONT_PATHS[name]}`;
  return new Uint8Array(await readFile(path));
}
