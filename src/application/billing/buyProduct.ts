import type { Ports } from "../ports";
import type { PurchaseResult } from "../ports/billing";
import { deliverTransaction } from "./deliverTransaction";
import { withStoreTimeout } from "./withStoreTimeout";

/**
 * The timeout ends the wait, not the purchase: `watchPurchases` delivers one
 * that completes afterwards.
 */
export async function buyProduct(
  ports: Ports,
): Promise<PurchaseResult["status"]> {
  const result = await withStoreTimeout(ports.billing.buyProduct());
  if (result.status === "purchased") {
    await deliverTransaction(ports, result.transaction);
  }
  return result.status;
}
