import { finishTransaction, type Purchase } from "expo-iap";
import type { Transaction } from "../../application/ports/billing";

/** The same id in App Store Connect and in the Play Console. */
export const PRODUCT_ID = "sheaf_pro";

export function isProPurchase(purchase: Purchase): boolean {
  return purchase.productId === PRODUCT_ID;
}

function isAcknowledged(purchase: Purchase): boolean {
  return (
    "isAcknowledgedAndroid" in purchase &&
    purchase.isAcknowledgedAndroid === true
  );
}

/** Leaves out pending purchases, which grant nothing and cannot be finished. */
export function toTransactions(purchases: Purchase[]): Transaction[] {
  return purchases
    .filter((purchase) => purchase.purchaseState === "purchased")
    .map((purchase) => ({
      id: purchase.id,
      async finish() {
        if (isAcknowledged(purchase)) return;
        await finishTransaction({ purchase, isConsumable: false });
      },
    }));
}
