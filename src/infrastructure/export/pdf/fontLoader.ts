/** Noto Sans in two weights, and Noto Sans SC (10 MB) for Chinese and Japanese. */
export type FontName = "regular" | "semibold" | "cjk";

/** Resolves with the bytes of the TrueType file. */
export type FontLoader = (name: FontName) => Promise<Uint8Array>;
