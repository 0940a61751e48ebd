/** The picked directory has depth 0. */
export const MAX_SCAN_DEPTH = 5;

export const MAX_SCAN_FILE_COUNT = 20_000;
