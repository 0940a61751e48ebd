import { setImmediate as flushPromises } from "node:timers/promises";
import type { Transaction } from "../../../src/application/ports/billing";
import type * as Adapter from "../../../src/infrastructure/billing/createStoreBilling";
import { FakeExpoIapModule, type StorePlatform } from "../../fakes/expoIap";

/** Loads a new copy of expo-iap, which caches its native module. */
function createBilling(platform: StorePlatform) {
  const store = new FakeExpoIapModule(platform);
  jest.resetModules();
  jest.doMock("react-native", () => ({ Platform: { OS: platform } }));
  jest.doMock("expo-modules-core", () => ({
    requireNativeModule: () => store,
  }));
  const { createStoreBilling } = jest.requireActual<typeof Adapter>(
    "../../../src/infrastructure/billing/createStoreBilling",
  );
  const billing = createStoreBilling();
  const reportedTransactions: Transaction[] = [];
  billing.subscribeToTransactions((item) => reportedTransactions.push(item));

  /** Opens the purchase sheet, then lets `respond` decide the outcome. */
  async function buyProduct(respond: () => void) {
    const result = billing.buyProduct();
    await flushPromises();
    respond();
    return result;
  }

  return { billing, store, buyProduct, reportedTransactions };
}

const PURCHASED = { status: "purchased", transaction: { id: "order-1" } };

describe.each(["android", "ios"] as const)("on %s", (platform) => {
  test("returns the store's localized price", async () => {
    const { billing } = createBilling(platform);

    expect(await billing.getProduct()).toEqual({
      id: "sheaf_pro",
      displayPrice: "€9,99",
    });
  });

  test("rejects a product that the store does not know", async () => {
    const { billing, store } = createBilling(platform);
    store.displayPrice = "";

    await expect(billing.getProduct()).rejects.toMatchObject({
      code: "productUnavailable",
    });
  });

  test("reports an offline price query as unreachable", async () => {
    const { billing, store } = createBilling(platform);
    store.queryErrorCode = "query-product";

    await expect(billing.getProduct()).rejects.toMatchObject({
      code: "storeUnreachable",
    });
  });

  test("reports a phone that cannot make purchases", async () => {
    const { billing, store } = createBilling(platform);
    store.canConnect = false;

    await expect(billing.getProduct()).rejects.toMatchObject({
      code: "billingUnavailable",
    });
  });

  test("reconnects on the retry after the connection drops", async () => {
    const { billing, store } = createBilling(platform);
    await billing.getProduct();
    store.disconnect();
    await expect(billing.getProduct()).rejects.toThrow();

    await expect(billing.getProduct()).resolves.toBeDefined();
  });

  test("resolves a purchase without finishing it", async () => {
    const { store, buyProduct } = createBilling(platform);

    const result = await buyProduct(() => store.completePurchase());

    expect(result).toMatchObject(PURCHASED);
    expect(store.finishedPurchaseIds).toEqual([]);
  });

  test("finishes a transaction as non-consumable", async () => {
    const { billing, store } = createBilling(platform);
    store.addPurchase();
    const [transaction] = await billing.listOwnedTransactions();

    await transaction?.finish();

    expect(store.finishedPurchaseIds).toEqual(["order-1"]);
    expect(store.consumedPurchaseIds).toEqual([]);
  });

  test("resolves a cancelled purchase as cancelled", async () => {
    const { store, buyProduct } = createBilling(platform);

    const result = await buyProduct(() => store.failPurchase("user-cancelled"));

    expect(result).toEqual({ status: "cancelled" });
  });

  test.each([
    ["network-error", "storeUnreachable"],
    ["service-timeout", "storeUnreachable"],
    ["billing-unavailable", "billingUnavailable"],
    ["item-unavailable", "productUnavailable"],
    ["purchase-error", "purchaseRefused"],
    ["unknown", "purchaseRefused"],
  ])("rejects the purchase error %s as %s", async (storeCode, code) => {
    const { store, buyProduct } = createBilling(platform);

    const result = buyProduct(() => store.failPurchase(storeCode));

    await expect(result).rejects.toMatchObject({ code });
  });

  test("reports no transaction for a pending purchase", async () => {
    const { billing, store, buyProduct, reportedTransactions } =
      createBilling(platform);

    const result = await buyProduct(() => store.deferPurchase());

    expect(result).toEqual({ status: "pending" });
    expect(reportedTransactions).toEqual([]);
    expect(await billing.listOwnedTransactions()).toEqual([]);
  });

  test("reports a pending purchase once it is approved", async () => {
    const { store, buyProduct, reportedTransactions } = createBilling(platform);
    await buyProduct(() => store.deferPurchase());

    store.completePurchase();

    expect(reportedTransactions).toMatchObject([{ id: "order-1" }]);
  });

  test("resolves an already owned product as purchased", async () => {
    const { store, buyProduct } = createBilling(platform);
    store.addPurchase();

    const result = await buyProduct(() => store.failPurchase("already-owned"));

    expect(result).toMatchObject(PURCHASED);
  });

  test("shares the open request with a retry", async () => {
    const { billing, store, buyProduct } = createBilling(platform);
    void billing.buyProduct();

    const result = await buyProduct(() => store.completePurchase());

    expect(result).toMatchObject(PURCHASED);
    expect(store.purchaseSheetCount).toBe(1);
  });

  test("opens a new request after a cancel", async () => {
    const { store, buyProduct } = createBilling(platform);
    await buyProduct(() => store.failPurchase("user-cancelled"));
    await flushPromises();

    const result = await buyProduct(() => store.completePurchase());

    expect(result).toMatchObject(PURCHASED);
    expect(store.purchaseSheetCount).toBe(2);
  });

  test("ignores purchases of other products", async () => {
    const { billing, store, reportedTransactions } = createBilling(platform);

    store.completePurchase({ productId: "other_product" });

    expect(reportedTransactions).toEqual([]);
    expect(await billing.restorePurchases()).toEqual([]);
  });

  test("returns and reports a restored purchase", async () => {
    const { billing, store, reportedTransactions } = createBilling(platform);
    store.addPurchase();

    expect(await billing.restorePurchases()).toMatchObject([{ id: "order-1" }]);
    expect(reportedTransactions).toMatchObject([{ id: "order-1" }]);
  });

  test("lists owned transactions without a password prompt", async () => {
    const { billing, store } = createBilling(platform);

    await billing.listOwnedTransactions();

    expect(store.passwordPromptCount).toBe(0);
  });
});

test("reads the return value when iOS suppresses a repeated event", async () => {
  const { store, buyProduct } = createBilling("ios");
  store.completePurchase();

  const result = await buyProduct(() => store.completePurchase());

  expect(result).toMatchObject(PURCHASED);
});

test("rejects as cancelled when the iOS password prompt is dismissed", async () => {
  const { billing, store } = createBilling("ios");
  store.queryErrorCode = "user-cancelled";

  await expect(billing.restorePurchases()).rejects.toMatchObject({
    code: "cancelled",
  });
});

test("resolves as pending when Android already holds an unpaid order", async () => {
  const { store, buyProduct } = createBilling("android");
  store.addPurchase({ purchaseState: "pending" });

  const result = await buyProduct(() => store.failPurchase("already-owned"));

  expect(result).toEqual({ status: "pending" });
});

test("does not acknowledge an Android purchase twice", async () => {
  const { billing, store } = createBilling("android");
  store.addPurchase({ isAcknowledgedAndroid: true });
  const [transaction] = await billing.listOwnedTransactions();

  await transaction?.finish();

  expect(store.finishedPurchaseIds).toEqual([]);
});
