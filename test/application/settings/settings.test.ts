import {
  DEFAULT_SETTINGS,
  loadSettings,
  saveSettings,
} from "../../../src/application/settings/settings";
import { createTestPorts } from "../../support/createTestPorts";

test("follows the phone on a fresh install", async () => {
  const ports = await createTestPorts();

  expect(await loadSettings(ports)).toMatchObject({
    language: "system",
    appearance: "system",
  });
});

test("a change keeps the other settings", async () => {
  const ports = await createTestPorts();
  await saveSettings(ports, { language: "de" });

  await saveSettings(ports, { appearance: "dark" });

  expect(await loadSettings(ports)).toMatchObject({
    language: "de",
    appearance: "dark",
  });
});

test.each(['{"language":', "", "null", "42", "[]", '"de"'])(
  "falls back to the defaults for the stored text %p",
  async (storedText) => {
    const ports = await createTestPorts();
    await ports.settingsStorage.setItem("settings", storedText);

    expect(await loadSettings(ports)).toEqual(DEFAULT_SETTINGS);
  },
);

test("an invalid field resets no other field", async () => {
  const ports = await createTestPorts();
  await ports.settingsStorage.setItem(
    "settings",
    JSON.stringify({ language: "xx", appearance: "dark", isMemoryEnabled: 0 }),
  );

  expect(await loadSettings(ports)).toEqual({
    ...DEFAULT_SETTINGS,
    appearance: "dark",
  });
});
