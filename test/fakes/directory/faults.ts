import type { ErrorCode } from "../../../src/domain/errors";

export type FakeOperation =
  | "listDirectory"
  | "hashFile"
  | "getFileUri"
  | "createDirectory"
  | "moveFile"
  | "renameFile";

/** Lasting properties of the storage provider. */
export interface StorageTraits {
  isLocalStorage: boolean;
  isReadOnly: boolean;
  isFull: boolean;
  /** When false, `moveFile` rejects while `renameFile` still works. */
  canMove: boolean;
  reportsSizes: boolean;
  reportsDates: boolean;
  /** Listings that are incomplete before each complete one. */
  partialListingCount: number;
  maxNameBytes: number;
  /** What a mutation does when its target exists. */
  onCollision: "reject" | "addCounter" | "overwrite";
  /** Added to every call. */
  delayMs: number;
}

export const DEFAULT_TRAITS: StorageTraits = {
  isLocalStorage: true,
  isReadOnly: false,
  isFull: false,
  canMove: true,
  reportsSizes: true,
  reportsDates: true,
  partialListingCount: 0,
  maxNameBytes: 255,
  onCollision: "reject",
  delayMs: 0,
};

type FaultEffect =
  | { effect: "reject"; code: ErrorCode }
  | { effect: "rejectAfterSuccess"; code?: ErrorCode }
  /** The mutation succeeds under a name with a counter, and returns it. */
  | { effect: "renameSilently" }
  /** The call never settles, even when its signal aborts. */
  | { effect: "stall" }
  | { effect: "revokeAccess" }
  /** Calls `callback` first, to change the directory in the middle of a task. */
  | { effect: "callBefore"; callback: () => void };

export type Fault = FaultEffect & {
  operation: FakeOperation;
  /** The call's first argument. Any path matches by default. */
  path?: string;
  /** Matching calls that pass before the fault starts. Defaults to 0. */
  skipCount?: number;
  /** Matching calls that the fault affects. Unlimited by default. */
  callCount?: number;
};

export class FaultList {
  private entries: { fault: Fault; matchCount: number }[] = [];

  addFault(fault: Fault): void {
    this.entries.push({ fault, matchCount: 0 });
  }

  clearFaults(): void {
    this.entries = [];
  }

  /** Counts the call, and returns the first fault that affects it. */
  matchCall(operation: FakeOperation, path: string): Fault | undefined {
    for (const entry of this.entries) {
      const { fault } = entry;
      if (fault.operation !== operation) continue;
      if (fault.path !== undefined && fault.path !== path) continue;
      const index = entry.matchCount++ - (fault.skipCount ?? 0);
      if (index >= 0 && index < (fault.callCount ?? Infinity)) return fault;
    }
    return undefined;
  }
}
