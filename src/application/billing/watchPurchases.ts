// Nobody waits for these functions, so they report no failure. An undelivered
// transaction stays open in the store, and the next sync delivers it.

import noop from "lodash/noop";
import type { Ports } from "../ports";
import { deliverTransaction } from "./deliverTransaction";

/** Delivers purchases that complete while the app runs, until unsubscribed. */
export function watchPurchases(
  ports: Ports,
  onDelivered: () => void,
): () => void {
  return ports.billing.subscribeToTransactions((transaction) => {
    deliverTransaction(ports, transaction).then(onDelivered, noop);
  });
}

/**
 * Delivers a purchase that completed while the app was closed. Never prompts,
 * and resolves with whether there was one.
 */
export async function syncPurchases(ports: Ports): Promise<boolean> {
  try {
    const [transaction] = await ports.billing.listOwnedTransactions();
    if (!transaction) return false;
    await deliverTransaction(ports, transaction);
    return true;
  } catch {
    return false;
  }
}
