import { createTranslator } from "../../src/common/translations/createTranslator";
import { de } from "../../src/common/translations/de";
import { en } from "../../src/common/translations/en";
import { es } from "../../src/common/translations/es";
import { fr } from "../../src/common/translations/fr";

/** Replaces each text with the sorted names of its parameters, except `count`. */
function getParameterNames(node: object | string): unknown {
  if (typeof node === "string") {
    const names = [...node.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    return [...new Set(names)].filter((name) => name !== "count").sort();
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, getParameterNames(child)]),
  );
}

test.each([
  ["es", es],
  ["de", de],
  ["fr", fr],
])("%s has the same keys and parameters as English", (_language, texts) => {
  expect(getParameterNames(texts)).toEqual(getParameterNames(en));
});

test.each([
  ["en-US", 1, "1 file"],
  ["en-US", 1032, "1,032 files"],
  ["de-DE", 1032, "1.032 Dateien"],
  ["fr", 0, "0 fichier"],
])("%s pluralizes %d as %s", (locale, count, expected) => {
  expect(createTranslator(locale).t("common.fileCount", { count })).toBe(
    expected,
  );
});

test.each(["R&D <1>.txt", "$t(common.back).txt", "{{name}}.txt", "$&.txt"])(
  "the file name %s stays text",
  (name) => {
    expect(createTranslator("en").t("projects.actionsFor", { name })).toBe(
      `Actions for ${name}`,
    );
  },
);
