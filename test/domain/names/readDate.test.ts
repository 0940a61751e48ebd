import { readDate } from "../../../src/domain/names/readDate";
import { tokenize } from "../../../src/domain/names/tokenize";

function readFirstDate(text: string) {
  return readDate(tokenize(text), 0);
}

test.each([
  "2024-03-25",
  "2024_3_25",
  "2024 03 25",
  "20240325",
  "25.03.2024",
  "3-25-2024",
  "25032024",
  "03-25-24",
  "25 March 2024",
  "25Mar24",
  "25th of March 2024",
  "March 25th, 2024",
  "2024 Mar 25",
  "25 de marzo de 2024",
  "25. März 2024",
  "2024年3月25日",
])("reads all of %s as one day", (text) => {
  expect(readFirstDate(text)).toMatchObject({
    end: text.length,
    date: { precision: "day", value: 20240325_000000 },
  });
});

test.each([
  "20240325_101500",
  "20240325T101500",
  "20240325101500",
  "2024-03-25 at 10.15.00",
])("includes the time of %s", (text) => {
  expect(readFirstDate(text)?.date.value).toBe(20240325_101500);
});

test.each([
  ["2024-03", "month"],
  ["03-2024", "month"],
  ["March 2024", "month"],
  ["2024年3月", "month"],
  ["2024", "year"],
  ["March 24", "unknown"],
  ["240325", "unknown"],
])("gives %s the precision %s", (text, precision) => {
  expect(readFirstDate(text)).toMatchObject({
    end: text.length,
    date: { precision },
  });
});

test("reads an ambiguous date in both orders", () => {
  expect(readFirstDate("04-05-2024")?.date.readings).toEqual(
    expect.arrayContaining([20240504_000000, 20240405_000000]),
  );
});

test.each(["April", "1041", "99999999", "1.2.10", "12 2024", "3 May 5 2024"])(
  "finds no date at the start of %s",
  (text) => {
    expect(readFirstDate(text)).toBeNull();
  },
);
