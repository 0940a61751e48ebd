import { selectLocale } from "../../src/common/translations/selectLocale";

test("follows the first device locale that has a translation", () => {
  expect(selectLocale("system", ["nl-BE", "fr-BE", "en-US"])).toBe("fr-BE");
});

test("falls back to English when no device locale has a translation", () => {
  expect(selectLocale("system", ["ja-JP"])).toBe("en");
});

test("prefers the chosen language to the device's", () => {
  expect(selectLocale("de", ["en-US"])).toBe("de");
});

test("keeps the device's region for the chosen language", () => {
  expect(selectLocale("en", ["de-DE", "en-GB"])).toBe("en-GB");
});
