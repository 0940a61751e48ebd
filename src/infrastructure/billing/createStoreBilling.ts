import * as iap from "expo-iap";
import type {
  Billing,
  Product,
  PurchaseResult,
  Transaction,
} from "../../application/ports/billing";
import { type ErrorCode, SheafError } from "../../domain/errors";
import { createPurchaseRequester } from "./createPurchaseRequester";
import { isProPurchase, PRODUCT_ID, toTransactions } from "./purchases";
import {
  isAlreadyOwnedError,
  isCancelError,
  isPendingError,
  toSheafError,
} from "./storeErrors";

async function openConnection(): Promise<void> {
  if (await iap.initConnection()) return;
  throw new SheafError("billingUnavailable", "initConnection returned false");
}

async function fetchProduct(): Promise<Product> {
  const products = await iap.fetchProducts({
    skus: [PRODUCT_ID],
    type: "in-app",
  });
  // Android lists a product that it could not fetch, with an empty price.
  const displayPrice = products?.[0]?.displayPrice;
  if (displayPrice) return { id: PRODUCT_ID, displayPrice };
  throw new SheafError(
    "productUnavailable",
    `store has no price for product ${PRODUCT_ID}`,
  );
}

async function listPurchases(): Promise<iap.Purchase[]> {
  return (await iap.getAvailablePurchases()).filter(isProPurchase);
}

function toPurchaseResult(purchases: iap.Purchase[]): PurchaseResult {
  const [transaction] = toTransactions(purchases);
  if (transaction) return { status: "purchased", transaction };
  if (purchases.some(({ purchaseState }) => purchaseState === "pending")) {
    return { status: "pending" };
  }
  throw new SheafError(
    "purchaseRefused",
    `store reported no purchased or pending purchase of ${PRODUCT_ID}`,
  );
}

/** Create it once: it keeps expo-iap's listeners for the app's lifetime. */
export function createStoreBilling(): Billing {
  const listeners = new Set<(transaction: Transaction) => void>();
  const requestPurchase = createPurchaseRequester(notifyListeners);
  let connection: Promise<void> | null = null;

  function notifyListeners(purchases: iap.Purchase[]): void {
    for (const transaction of toTransactions(purchases)) {
      listeners.forEach((listener) => listener(transaction));
    }
  }

  async function runConnected<Result>(
    request: () => Promise<Result>,
    fallbackCode: ErrorCode = "storeUnreachable",
  ): Promise<Result> {
    try {
      connection ??= openConnection();
      await connection;
      return await request();
    } catch (error) {
      // The connection may be the cause, so the next request opens it again.
      connection = null;
      throw toSheafError(error, fallbackCode);
    }
  }

  async function buyProduct(): Promise<PurchaseResult> {
    try {
      return toPurchaseResult(await requestPurchase());
    } catch (error) {
      if (isCancelError(error)) return { status: "cancelled" };
      if (isPendingError(error)) return { status: "pending" };
      if (isAlreadyOwnedError(error)) {
        return toPurchaseResult(await reportOwnedPurchases());
      }
      throw error;
    }
  }

  async function reportOwnedPurchases(): Promise<iap.Purchase[]> {
    const purchases = await listPurchases();
    notifyListeners(purchases);
    return purchases;
  }

  async function restorePurchases(): Promise<Transaction[]> {
    await iap.restorePurchases();
    return toTransactions(await reportOwnedPurchases());
  }

  return {
    getProduct: () => runConnected(fetchProduct),
    buyProduct: () => runConnected(buyProduct, "purchaseRefused"),
    restorePurchases: () => runConnected(restorePurchases),
    listOwnedTransactions: () =>
      runConnected(listPurchases).then(toTransactions),
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
