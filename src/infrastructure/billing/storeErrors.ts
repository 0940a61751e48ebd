import { ErrorCode as StoreErrorCode } from "expo-iap";
import { type ErrorCode, SheafError } from "../../domain/errors";

const ERROR_CODES_BY_STORE_CODE = new Map<unknown, ErrorCode>([
  [StoreErrorCode.UserCancelled, "cancelled"],

  [StoreErrorCode.NetworkError, "storeUnreachable"],
  [StoreErrorCode.RemoteError, "storeUnreachable"],
  [StoreErrorCode.ServiceError, "storeUnreachable"],
  [StoreErrorCode.ServiceDisconnected, "storeUnreachable"],
  [StoreErrorCode.ServiceTimeout, "storeUnreachable"],
  [StoreErrorCode.ConnectionClosed, "storeUnreachable"],
  [StoreErrorCode.NotPrepared, "storeUnreachable"],

  [StoreErrorCode.InitConnection, "billingUnavailable"],
  [StoreErrorCode.BillingUnavailable, "billingUnavailable"],
  [StoreErrorCode.IapNotAvailable, "billingUnavailable"],
  [StoreErrorCode.FeatureNotSupported, "billingUnavailable"],

  [StoreErrorCode.SkuNotFound, "productUnavailable"],
  [StoreErrorCode.ItemUnavailable, "productUnavailable"],
]);

/** expo-iap rejects with Error objects and emits plain objects. */
function getStoreErrorCode(error: unknown): unknown {
  const hasCode = typeof error === "object" && error && "code" in error;
  return hasCode ? error.code : undefined;
}

export function isCancelError(error: unknown): boolean {
  return getStoreErrorCode(error) === StoreErrorCode.UserCancelled;
}

export function isPendingError(error: unknown): boolean {
  const code = getStoreErrorCode(error);
  return (
    code === StoreErrorCode.DeferredPayment || code === StoreErrorCode.Pending
  );
}

export function isAlreadyOwnedError(error: unknown): boolean {
  const code = getStoreErrorCode(error);
  return (
    code === StoreErrorCode.AlreadyOwned ||
    code === StoreErrorCode.DuplicatePurchase
  );
}

export function toSheafError(
  error: unknown,
  fallbackCode: ErrorCode,
): SheafError {
  if (error instanceof SheafError) return error;
  const storeCode = getStoreErrorCode(error);
  return new SheafError(
    ERROR_CODES_BY_STORE_CODE.get(storeCode) ?? fallbackCode,
    `expo-iap failed with code ${String(storeCode)}`,
    { cause: error },
  );
}
