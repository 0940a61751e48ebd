import {
  getCommonParts,
  getNameSegments,
} from "../../../src/domain/families/nameSegments";

/** The first name, with its differing runs in brackets. */
function markFirstName(names: string[]): string {
  return getNameSegments(names[0]!, getCommonParts(names))
    .map(({ text, isDifferent }) => (isDifferent ? `[${text}]` : text))
    .join("");
}

test.each([
  [["Invoice_1012.pdf", "Invoice_1011.pdf"], "Invoice_[1012].pdf"],
  [["Lease v1.10.doc", "Lease v1.9.doc"], "Lease [v1.10].doc"],
  [["Copy of Plan.txt", "Plan v2.txt"], "[Copy] [of] Plan.txt"],
  [["ReportFinal.txt", "ReportDraft.txt"], "Report[Final].txt"],
  [["契約書最終.pdf", "契約書.pdf"], "契約書[最終].pdf"],
])("marks what differs in %j", (names, expected) => {
  expect(markFirstName(names)).toBe(expected);
});

test("ignores case and normalization form", () => {
  expect(markFirstName(["RÉSUMÉ.pdf", "re\u0301sume\u0301.pdf"])).toBe(
    "RÉSUMÉ.pdf",
  );
});

test("does not mark a word that only one of many names lacks", () => {
  const names = [1, 2, 3, 4].map((number) => `plan ${number}.txt`);

  expect(markFirstName([...names, "attachment.txt"])).toBe("plan [1].txt");
});
