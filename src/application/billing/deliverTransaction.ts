import noop from "lodash/noop";
import { SheafError } from "../../domain/errors";
import { saveEntitlement } from "../entitlement/saveEntitlement";
import type { Ports } from "../ports";
import type { Transaction } from "../ports/billing";

/**
 * Saves the Entitlement, then finishes `transaction`. In this order, a failed
 * save leaves the transaction open, and the store reports it again.
 */
export async function deliverTransaction(
  ports: Ports,
  transaction: Transaction,
): Promise<void> {
  try {
    await saveEntitlement(ports, transaction.id);
  } catch (error) {
    throw new SheafError(
      "entitlementNotSaved",
      `saving the Entitlement for transaction ${transaction.id} failed`,
      { cause: error },
    );
  }
  // Pro is unlocked whatever the store answers; `syncPurchases` retries.
  transaction.finish().catch(noop);
}
