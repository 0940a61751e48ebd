import { getOutcomes, suggestSpecs, withEqualContent } from "../ruleFixtures";

test("a signed file supersedes every earlier stage", () => {
  const paths = [
    "Offer draft.docx",
    "Offer v3.docx",
    "Offer final.docx",
    "Offer signed.docx",
  ];

  expect(getOutcomes(paths)).toEqual(["staged", "staged", "staged", "keep"]);
});

test("stages the versions of each document in a series", () => {
  const paths = [
    "Week_1_v1.docx",
    "Week_1_v2.docx",
    "Week_2_v1.docx",
    "Week_2_v4.docx",
  ];

  expect(getOutcomes(paths)).toEqual([
    "staged",
    "differentNumber",
    "staged",
    "keep",
  ]);
});

test("stages equal bytes under another name", () => {
  expect(
    getOutcomes(withEqualContent("attachment.pdf", "Waiver signed.pdf")),
  ).toEqual(["staged", "keep"]);
});

test("stages equal bytes when one directory contains the other", () => {
  expect(
    getOutcomes(withEqualContent("Rates.pdf", "North/Legal/Rates.pdf")),
  ).toEqual(["staged", "keep"]);
});

test("keeps equal bytes in each of two unrelated directories", () => {
  expect(
    getOutcomes(withEqualContent("North/Rates.pdf", "South/Rates.pdf")),
  ).toEqual(["differentDirectory", "keep"]);
});

test("keeps a numbered copy in an unrelated directory", () => {
  expect(
    getOutcomes(withEqualContent("North/Rates.pdf", "South/Rates (1).pdf")),
  ).toEqual(["keep", "differentDirectory"]);
});

test("stages a redundant copy along with its superseded original", () => {
  const specs = [
    ...withEqualContent("Rates.pdf", "Rates (1).pdf"),
    "Rates v2.pdf",
  ];

  expect(getOutcomes(specs)).toEqual(["staged", "staged", "keep"]);
});

test("keeps an archived file that only shares a template with another document", () => {
  const specs = [
    ...withEqualContent("Archive/North bid.docx", "South bid.docx"),
    "South bid v2.docx",
  ];

  expect(getOutcomes(specs)).toEqual(["differentName", "staged", "keep"]);
});

test("keeps an archived number of a series that only shares a template with another", () => {
  const specs = [
    ...withEqualContent("Archive/Quote 17.docx", "Quote 18.docx"),
    "Quote 18 v2.docx",
  ];

  expect(getOutcomes(specs)).toEqual(["differentNumber", "staged", "keep"]);
});

test("a final directory counts as if its marker were in the name", () => {
  expect(getOutcomes(["Final/Offer.docx", "Offer.docx"])).toEqual([
    "laterVersion",
    "keep",
  ]);
});

test("hands a document's versions to the kept file with its best file's bytes", () => {
  const specs = [
    "Offer v1.pdf",
    ...withEqualContent("Offer v2.pdf", "Deal signed.pdf"),
  ];

  const { members } = suggestSpecs(specs);

  expect(
    members.map(({ assessment }) => assessment.supersededByFileId),
  ).toEqual([null, "Deal signed.pdf", "Deal signed.pdf"]);
});

test("keeps unrelated files that the user puts in one family", () => {
  const { members } = suggestSpecs(["Offer.pdf", "Map.png"]);

  expect(members.map(({ assessment }) => assessment.role)).toEqual([
    "keep",
    "also-keep",
  ]);
});

test("rejects a family without members", () => {
  expect(() => suggestSpecs([])).toThrow(RangeError);
});
