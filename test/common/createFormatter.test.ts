import { createFormatter } from "../../src/common/formatting/createFormatter";

test.each([
  ["en", 0, "0 B"],
  ["en", 999, "999 B"],
  ["en", 84_000, "84 kB"],
  ["en", 999_700, "1 MB"],
  ["en", 2_400_000, "2.4 MB"],
  ["de", 2_400_000, "2,4 MB"],
  ["fr", 2_400_000, "2,4 Mo"],
])("formats sizes in %s: %d bytes is %s", (locale, sizeBytes, expected) => {
  expect(createFormatter(locale).formatBytes(sizeBytes)).toBe(
    expected.replace(" ", "\u00a0"),
  );
});

test.each([
  [20, "+20"],
  [0, "0"],
  [-5, "\u22125"],
])("formats %d points as %s", (points, expected) => {
  expect(createFormatter("en").formatPoints(points)).toBe(expected);
});
