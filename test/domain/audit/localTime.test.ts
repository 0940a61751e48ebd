import {
  formatLocalTime,
  formatUtcOffset,
} from "../../../src/domain/audit/localTime";

function setUtcOffset(offsetMinutes: number) {
  jest
    .spyOn(Date.prototype, "getTimezoneOffset")
    .mockReturnValue(-offsetMinutes);
}

afterEach(() => jest.restoreAllMocks());

test("shows the time on the phone's clock", () => {
  setUtcOffset(330);

  expect(formatLocalTime(Date.UTC(2026, 11, 31, 20))).toBe(
    "2027-01-01 01:30:00",
  );
});

test.each([
  [0, "UTC+00:00"],
  [345, "UTC+05:45"],
  [-210, "UTC-03:30"],
])("writes an offset of %d minutes as %s", (offsetMinutes, expectedText) => {
  setUtcOffset(offsetMinutes);

  expect(formatUtcOffset(0)).toBe(expectedText);
});
