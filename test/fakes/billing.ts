import type {
  Billing,
  PurchaseResult,
  Transaction,
} from "../../src/application/ports/billing";
import { SheafError } from "../../src/domain/errors";

/** "offline" and "delay" affect every request; the others only a purchase. */
export type StoreOutcome =
  "success" | "cancel" | "refusal" | "pending" | "delay" | "offline";

export interface FakeBilling extends Billing {
  finishedTransactionIds: Set<string>;
  setPrice(displayPrice: string): void;
  /** Requests held by "delay" continue with the new `outcome`. */
  setOutcome(outcome: StoreOutcome): void;
  /** Whether the store account owns the product, as after a reinstall. */
  setOwned(isOwned: boolean): void;
  /** Completes a purchase outside `buyProduct`, as an approval does. */
  completePurchase(): void;
}

const TRANSACTION_ID = "transaction-1";

export function createFakeBilling(): FakeBilling {
  const finishedTransactionIds = new Set<string>();
  const listeners = new Set<(transaction: Transaction) => void>();
  const delayedRequests: (() => void)[] = [];
  const transaction: Transaction = {
    id: TRANSACTION_ID,
    finish: async () => void finishedTransactionIds.add(TRANSACTION_ID),
  };
  let currentPrice = "$9.99";
  let currentOutcome: StoreOutcome = "success";
  let isProductOwned = false;

  async function waitForStore(): Promise<void> {
    while (currentOutcome === "delay") {
      await new Promise<void>((resolve) => delayedRequests.push(resolve));
    }
    if (currentOutcome === "offline") {
      throw new SheafError("storeUnreachable", 'outcome is "offline"');
    }
  }

  function completePurchase(): void {
    isProductOwned = true;
    listeners.forEach((listener) => listener(transaction));
  }

  async function buyProduct(): Promise<PurchaseResult> {
    await waitForStore();
    if (currentOutcome === "cancel") return { status: "cancelled" };
    if (currentOutcome === "pending") return { status: "pending" };
    if (currentOutcome === "refusal") {
      throw new SheafError("purchaseRefused", 'outcome is "refusal"');
    }
    completePurchase();
    return { status: "purchased", transaction };
  }

  async function listOwnedTransactions(): Promise<Transaction[]> {
    await waitForStore();
    return isProductOwned ? [transaction] : [];
  }

  return {
    finishedTransactionIds,
    buyProduct,
    completePurchase,
    listOwnedTransactions,
    async restorePurchases() {
      const transactions = await listOwnedTransactions();
      if (isProductOwned) completePurchase();
      return transactions;
    },
    async getProduct() {
      await waitForStore();
      return { id: "sheaf_pro", displayPrice: currentPrice };
    },
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setPrice(displayPrice) {
      currentPrice = displayPrice;
    },
    setOutcome(outcome) {
      currentOutcome = outcome;
      delayedRequests.splice(0).forEach((resume) => resume());
    },
    setOwned(isOwned) {
      isProductOwned = isOwned;
    },
  };
}
