import type { Ports } from "../ports";
import { deliverTransaction } from "./deliverTransaction";
import { withStoreTimeout } from "./withStoreTimeout";

/** An empty answer from the store leaves a saved Entitlement as it is. */
export async function restorePurchases(
  ports: Ports,
): Promise<"restored" | "nothingToRestore"> {
  const [transaction] = await withStoreTimeout(
    ports.billing.restorePurchases(),
  );
  if (!transaction) return "nothingToRestore";
  await deliverTransaction(ports, transaction);
  return "restored";
}
