import { screen } from "@testing-library/react-native";
import { STORE_TIMEOUT_MS } from "../../../src/application/billing/withStoreTimeout";
import { getEntitlement } from "../../../src/application/entitlement/getEntitlement";
import {
  loadSettings,
  saveSettings,
} from "../../../src/application/settings/settings";
import type { StoreOutcome } from "../../fakes/billing";
import { createTestPorts } from "../../support/createTestPorts";
import { pressButton, pressControl, renderApp } from "../../support/renderApp";

const BUY_LABEL = "Buy for $9.99";

function findButton(name: string) {
  return screen.findByRole("button", { name });
}

async function renderUpgrade(outcome: StoreOutcome = "success") {
  const ports = await createTestPorts();
  ports.billing.setOutcome(outcome);
  await renderApp(ports);
  await pressButton("Settings");
  await pressButton(/^Sheaf Pro, /);
  return ports;
}

/** Loads the price, then buys with `outcome`. */
async function renderPurchase(outcome: StoreOutcome) {
  const ports = await renderUpgrade();
  await screen.findByText(BUY_LABEL);
  ports.billing.setOutcome(outcome);
  await pressButton(BUY_LABEL);
  return ports;
}

const originalSetTimeout = setTimeout;

/**
 * Makes the store's timeout fire at once. Jest's fake timers would also move the
 * clock of the app's running animations, which can hang the next test.
 */
function shortenStoreTimeout() {
  Object.assign(globalThis, {
    setTimeout: (callback: () => void, delayMs?: number) =>
      originalSetTimeout(callback, delayMs === STORE_TIMEOUT_MS ? 0 : delayMs),
  });
}

afterEach(() => {
  globalThis.setTimeout = originalSetTimeout;
});

test("offers no purchase until the store's price has loaded", async () => {
  const { billing } = await renderUpgrade("delay");
  expect(await findButton("Getting the price…")).toBeDisabled();

  billing.setPrice("¥1,500");
  billing.setOutcome("success");

  expect(await findButton("Buy for ¥1,500")).toBeEnabled();
});

test("loads the price on a retry after being offline", async () => {
  const { billing } = await renderUpgrade("offline");
  await screen.findByText(/could not be reached/);
  billing.setOutcome("success");

  await pressButton("Try again");

  expect(await findButton(BUY_LABEL)).toBeEnabled();
  expect(screen.queryByText(/could not be reached/)).toBeNull();
});

test("shows that Pro is owned after a purchase", async () => {
  await renderPurchase("success");

  expect(await screen.findByText("You have Sheaf Pro")).toBeOnTheScreen();
  expect(screen.queryByText(BUY_LABEL)).toBeNull();
});

test.each([
  ["refusal", /refused the purchase/],
  ["offline", /could not be reached/],
  ["pending", /payment is pending/],
] as const)("explains the outcome %s", async (outcome, message) => {
  await renderPurchase(outcome);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await findButton(BUY_LABEL)).toBeEnabled();
});

test("returns to Buy after a cancelled purchase", async () => {
  const ports = await renderPurchase("delay");
  await screen.findByText("Waiting for the store…");

  ports.billing.setOutcome("cancel");

  expect(await findButton(BUY_LABEL)).toBeEnabled();
  expect((await getEntitlement(ports)).proOwned).toBe(false);
});

test("unlocks when a pending payment is approved", async () => {
  const { billing } = await renderPurchase("pending");
  await screen.findByText(/payment is pending/);

  billing.completePurchase();

  expect(await screen.findByText("You have Sheaf Pro")).toBeOnTheScreen();
});

test("ends the spinner at the timeout", async () => {
  const { billing } = await renderUpgrade();
  await screen.findByText(BUY_LABEL);
  billing.setOutcome("delay");
  shortenStoreTimeout();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(await findButton(BUY_LABEL)).toBeEnabled();
});

test("says when there is nothing to restore", async () => {
  await renderUpgrade();

  await pressButton("Restore purchases");

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
});

test("unlocks at launch for a purchase that completed while closed", async () => {
  const ports = await createTestPorts();
  ports.billing.setOwned(true);

  await renderApp(ports);
  await pressButton("Settings");

  await screen.findByText(/Nothing learned yet/);
  expect(screen.getByText("Unlocked for good")).toBeOnTheScreen();
});

describe("opened by the memory switch", () => {
  async function renderMemoryGate() {
    const ports = await createTestPorts();
    await saveSettings(ports, { isMemoryEnabled: false });
    await renderApp(ports);
    await pressButton("Settings");
    await pressControl("switch", /^Learn from my choices/);
    await screen.findByText(BUY_LABEL);
    return ports;
  }

  test("says why it opened", async () => {
    await renderMemoryGate();

    expect(screen.getByText("Decision memory needs Pro")).toBeOnTheScreen();
  });

  test("turns memory on after the purchase", async () => {
    await renderMemoryGate();

    await pressButton(BUY_LABEL);

    await screen.findByText(/Nothing learned yet/);
    expect(screen.getByRole("switch")).toBeChecked();
  });

  test("drops the action when it is closed without a purchase", async () => {
    const ports = await renderMemoryGate();
    await pressButton("Close");

    ports.billing.completePurchase();

    await screen.findByText("Unlocked for good");
    expect((await loadSettings(ports)).isMemoryEnabled).toBe(false);
  });
});
