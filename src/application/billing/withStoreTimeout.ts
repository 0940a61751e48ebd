import { SheafError } from "../../domain/errors";

export const STORE_TIMEOUT_MS = 30_000;

/** Rejects with "storeTimeout" when time runs out. `request` keeps running. */
export function withStoreTimeout<Result>(
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `store did not respond within ${STORE_TIMEOUT_MS} ms`;
      reject(new SheafError("storeTimeout", message));
    }, STORE_TIMEOUT_MS);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
