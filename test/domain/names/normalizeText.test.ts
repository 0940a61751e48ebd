import { normalizeText } from "../../../src/domain/names/normalizeText";

test.each([
  ["case", "LEASE Offer", "lease offer"],
  ["accents", "Présentation Größe", "presentation grosse"],
  ["decomposed accents", "Pre\u0301sentation", "presentation"],
  ["full-width forms", "Ｌｅａｓｅ　２", "lease 2"],
  ["separators", "_lease--offer.\u00a0(2)", "lease offer 2"],
])("folds %s", (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test("retains the letters of every script", () => {
  expect(normalizeText("Договор_見積_عقد")).toBe("договор 見積 عقد");
});

test("retains the plus and number signs", () => {
  expect(normalizeText("C++, F#")).toBe("c++ f#");
});
