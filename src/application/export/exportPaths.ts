/** Holds the latest PDF preview. Every other directory is named by record id. */
export const PREVIEW_DIRECTORY_NAME = "preview";
