/** Each code has a message for the user in the `errors` translations. */
export type ErrorCode =
  // Storage
  | "accessDenied"
  | "accessLost"
  | "notFound"
  | "alreadyExists"
  | "unreadable"
  | "notDownloaded"
  | "readOnly"
  | "storageFull"
  | "moveUnsupported"
  | "nameTooLong"
  | "timeout"
  | "cancelled"
  // Billing
  | "storeUnreachable"
  | "storeTimeout"
  | "billingUnavailable"
  | "productUnavailable"
  | "purchaseRefused"
  | "entitlementNotSaved"
  // Use cases
  | "projectNotFound"
  | "invalidProjectName"
  | "tooManyFiles"
  | "emptyDirectory"
  | "differentDirectory"
  | "reviewNameOccupied"
  | "batchInProgress"
  | "recoveryPending"
  | "planOutdated"
  | "invalidEdit"
  | "proRequired"
  | "noViewer"
  | "exportFailed"
  | "exportMissing"
  | "databaseTooNew"
  | "unknown";

/** `message` is for developers and logs; users see the translated `code`. */
export class SheafError extends Error {
  override readonly name = "SheafError";
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof SheafError ? error.code : "unknown";
}
