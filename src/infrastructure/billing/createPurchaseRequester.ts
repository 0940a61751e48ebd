import {
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from "expo-iap";
import { isProPurchase, PRODUCT_ID } from "./purchases";

interface Waiter {
  resolve(purchases: Purchase[]): void;
  reject(error: unknown): void;
}

/**
 * Registers expo-iap's listeners for the app's lifetime, and returns a function
 * that opens the purchase sheet and settles with its first outcome.
 *
 * An outcome arrives as an event, as the result of `requestPurchase`, or both:
 * Android may report a cancel or failure only as an event, and iOS suppresses
 * the event for a transaction that it has already reported.
 */
export function createPurchaseRequester(
  onPurchases: (purchases: Purchase[]) => void,
): () => Promise<Purchase[]> {
  const waiters: Waiter[] = [];
  let isRequestOpen = false;

  function handlePurchases(result: Purchase | Purchase[] | null): void {
    const purchases = [result ?? []].flat().filter(isProPurchase);
    if (purchases.length === 0) return;
    waiters.splice(0).forEach((waiter) => waiter.resolve(purchases));
    onPurchases(purchases);
  }

  function handleError(error: unknown): void {
    waiters.splice(0).forEach((waiter) => waiter.reject(error));
  }

  function openRequest(): void {
    isRequestOpen = true;
    requestPurchase({
      type: "in-app",
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    })
      .finally(() => {
        isRequestOpen = false;
      })
      .then(handlePurchases, handleError);
  }

  purchaseUpdatedListener(handlePurchases);
  purchaseErrorListener(handleError);

  return () =>
    new Promise((resolve, reject) => {
      waiters.push({ resolve, reject });
      // A retry shares the open request, because Android answers a second one
      // with "developer-error".
      if (!isRequestOpen) openRequest();
    });
}
