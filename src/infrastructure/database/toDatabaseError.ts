import { DrizzleQueryError } from "drizzle-orm";
import { SheafError } from "../../domain/errors";

/** SQLite's own text for SQLITE_FULL, which every driver passes on. */
const DISK_FULL_MESSAGE = "database or disk is full";

/** Drizzle's wrapper is dropped, because its message repeats every bound row. */
export function toDatabaseError(error: unknown): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!String(cause).includes(DISK_FULL_MESSAGE)) return cause;
  return new SheafError("storageFull", "the database cannot grow", { cause });
}
