import type { Preview } from "../createPreview";

/** Throws an Error whose message the panel shows, if it cannot apply. */
export type Control = (preview: Preview) => void | Promise<void>;

/** Controls by label, by group name. */
export type ControlGroups = Record<string, Record<string, Control>>;
