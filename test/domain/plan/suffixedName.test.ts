import {
  addDirectorySuffix,
  addFileSuffix,
} from "../../../src/domain/plan/suffixedName";

test.each([
  ["report.pdf", "report (2).pdf"],
  ["report v1.2.pdf", "report v1.2 (2).pdf"],
  ["README", "README (2)"],
  [".profile", ".profile (2)"],
  ["Mr. Smith", "Mr. Smith (2)"],
])("%s becomes %s", (name, expectedName) => {
  expect(addFileSuffix(name, 2)).toBe(expectedName);
});

test("a long name is cut between code points, to 255 bytes", () => {
  const name = `${"😀".repeat(62)}.pdf`;

  expect(addFileSuffix(name, 2)).toBe(`${"😀".repeat(61)} (2).pdf`);
});

test("a directory has no extension", () => {
  expect(addDirectorySuffix("v1.5", 2)).toBe("v1.5 (2)");
});
