import { NATIVE_ERROR_CODES } from "../../../modules/directory-access/types";
import { SheafError } from "../../domain/errors";

/** Awaits a native call and converts its rejection to a `SheafError`. */
export async function awaitNativeCall<Result>(
  call: Promise<Result>,
): Promise<Result> {
  try {
    return await call;
  } catch (cause) {
    const nativeCode = (cause as { code?: unknown } | null)?.code;
    const code = NATIVE_ERROR_CODES.find((known) => known === nativeCode);
    throw new SheafError(code ?? "unknown", String(cause), { cause });
  }
}
