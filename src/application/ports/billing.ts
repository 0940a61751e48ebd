export interface Product {
  id: string;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
}

/** A paid purchase of the lifetime unlock. */
export interface Transaction {
  id: string;
  /**
   * Tells the store that the unlock was delivered, so call it only after the
   * Entitlement is saved. It is safe to call again.
   */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | { status: "purchased"; transaction: Transaction }
  /** The payment awaits approval; `subscribeToTransactions` reports it. */
  | { status: "pending" }
  | { status: "cancelled" };

/**
 * The app store's billing for the one non-consumable product. Methods reject
 * with a `SheafError` and have no timeout of their own.
 */
export interface Billing {
  getProduct(): Promise<Product>;
  /** Opens the store's purchase sheet. */
  buyProduct(): Promise<PurchaseResult>;
  /** May prompt for a password, so call it only on a tap. */
  restorePurchases(): Promise<Transaction[]>;
  /** Never prompts. */
  listOwnedTransactions(): Promise<Transaction[]>;
  /**
   * Reports each purchase that completes or is restored, even when no caller
   * still waits for it. Returns a function that unsubscribes.
   */
  subscribeToTransactions(
    listener: (transaction: Transaction) => void,
  ): () => void;
}
