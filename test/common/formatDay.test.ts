import { createFormatter } from "../../src/common/formatting/createFormatter";
import { formatDay } from "../../src/common/formatting/formatDay";
import { createTranslator } from "../../src/common/translations/createTranslator";

const CURRENT_TIME = new Date(2027, 2, 1, 0, 30).getTime();

test.each([
  [new Date(2027, 2, 1, 0, 5), "Today"],
  [new Date(2027, 1, 28, 23, 55), "Yesterday"],
  [new Date(2027, 0, 8), "Jan 8"],
  [new Date(2026, 11, 14), "Dec 14, 2026"],
])("formats %s as %s", (date, expected) => {
  const { t } = createTranslator("en-US");

  expect(
    formatDay(t, createFormatter("en-US"), date.getTime(), CURRENT_TIME),
  ).toBe(expected);
});
