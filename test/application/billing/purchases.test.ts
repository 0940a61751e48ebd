import { buyProduct } from "../../../src/application/billing/buyProduct";
import { getProduct } from "../../../src/application/billing/getProduct";
import { restorePurchases } from "../../../src/application/billing/restorePurchases";
import {
  syncPurchases,
  watchPurchases,
} from "../../../src/application/billing/watchPurchases";
import { getEntitlement } from "../../../src/application/entitlement/getEntitlement";
import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import { createTestPorts } from "../../support/createTestPorts";

let ports: Awaited<ReturnType<typeof createTestPorts>>;

beforeEach(async () => {
  ports = await createTestPorts();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function isProOwned(): Promise<boolean> {
  return (await getEntitlement(ports)).proOwned;
}

/** Settles `request` by running out its timeout, if the store is silent. */
async function runUntilTimeout<Result>(request: Promise<Result>) {
  const results = Promise.allSettled([request]);
  await jest.advanceTimersByTimeAsync(30_000);
  return (await results)[0];
}

test("a purchase writes the Entitlement", async () => {
  expect(await buyProduct(ports)).toBe("purchased");

  expect(await getEntitlement(ports)).toEqual({
    proOwned: true,
    transactionId: "transaction-1",
    verifiedAt: expect.any(Number),
  });
});

test("finishes the transaction only after the Entitlement is saved", async () => {
  jest
    .spyOn(ports.secureStorage, "setItem")
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000)));
  void buyProduct(ports);

  await jest.advanceTimersByTimeAsync(999);
  expect(ports.billing.finishedTransactionIds.size).toBe(0);

  await jest.advanceTimersByTimeAsync(1);
  expect(ports.billing.finishedTransactionIds.size).toBe(1);
});

test("leaves the transaction open when the Entitlement cannot be saved", async () => {
  jest.spyOn(ports.secureStorage, "setItem").mockRejectedValue(new Error());

  await expect(buyProduct(ports)).rejects.toMatchObject({
    code: "entitlementNotSaved",
  });
  expect(ports.billing.finishedTransactionIds.size).toBe(0);
});

test("unlocks Pro even when finishing the transaction fails", async () => {
  jest.spyOn(ports.billing, "buyProduct").mockResolvedValue({
    status: "purchased",
    transaction: { id: "order-1", finish: () => Promise.reject(new Error()) },
  });

  expect(await buyProduct(ports)).toBe("purchased");
  expect(await isProOwned()).toBe(true);
});

describe.each([
  ["a free user", false],
  ["a Pro owner", true],
])("for %s", (_title, isPro) => {
  test.each(["cancel", "refusal", "pending", "offline", "delay"] as const)(
    "the outcome %s leaves the Entitlement unchanged",
    async (outcome) => {
      if (isPro) await saveEntitlement(ports, "earlier-transaction");
      const expectedEntitlement = await getEntitlement(ports);
      ports.billing.setOutcome(outcome);

      await runUntilTimeout(buyProduct(ports));
      await runUntilTimeout(restorePurchases(ports));
      void syncPurchases(ports);
      await jest.runAllTimersAsync();

      expect(await getEntitlement(ports)).toEqual(expectedEntitlement);
    },
  );
});

test.each([
  ["getProduct", getProduct],
  ["buyProduct", buyProduct],
  ["restorePurchases", restorePurchases],
])("%s times out after 30 seconds", async (_name, sendRequest) => {
  ports.billing.setOutcome("delay");

  const result = await runUntilTimeout<unknown>(sendRequest(ports));

  expect(result).toMatchObject({ reason: { code: "storeTimeout" } });
});

test.each([
  ["buyProduct", buyProduct],
  ["restorePurchases", restorePurchases],
])("%s unlocks Pro when it completes late", async (_name, sendRequest) => {
  const handleDelivery = jest.fn();
  watchPurchases(ports, handleDelivery);
  ports.billing.setOutcome("delay");
  await runUntilTimeout<unknown>(sendRequest(ports));

  ports.billing.setOwned(true);
  ports.billing.setOutcome("success");
  await jest.runAllTimersAsync();

  expect(await isProOwned()).toBe(true);
  expect(handleDelivery).toHaveBeenCalled();
});

test("a sync delivers a purchase that completed while the app was closed", async () => {
  ports.billing.setOwned(true);

  expect(await syncPurchases(ports)).toBe(true);
  expect(await isProOwned()).toBe(true);
  expect(ports.billing.finishedTransactionIds.size).toBe(1);
});

test("a sync reports no failure while offline", async () => {
  ports.billing.setOutcome("offline");

  expect(await syncPurchases(ports)).toBe(false);
});

test("a restore unlocks an owned product", async () => {
  ports.billing.setOwned(true);

  expect(await restorePurchases(ports)).toBe("restored");
  expect(await isProOwned()).toBe(true);
});

test("a restore says when nothing is owned", async () => {
  expect(await restorePurchases(ports)).toBe("nothingToRestore");
});
