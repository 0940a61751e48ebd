import { getOutcomes } from "../ruleFixtures";

test("a leading draft beside a leading final makes both words markers", () => {
  expect(getOutcomes(["Draft plan.docx", "Final plan.docx"])).toEqual([
    "staged",
    "keep",
  ]);
});

test("a leading draft beside a signed file is a marker", () => {
  expect(getOutcomes(["Draft plan.pdf", "Plan signed.pdf"])).toEqual([
    "staged",
    "keep",
  ]);
});

test("a leading draft does not join the final exam to another exam", () => {
  expect(
    getOutcomes(["Draft exam.pdf", "Exam.pdf", "Final exam.pdf"]),
  ).not.toContain("staged");
});

test("a leading draft alone stays part of the title", () => {
  expect(getOutcomes(["Draft beer.pdf", "Beer.pdf"])).toEqual([
    "differentName",
    "keep",
  ]);
});

test("a draft joins the document that its date identifies", () => {
  const paths = [
    "Rental 2024-06-01 draft.pdf",
    "Rental 2024-06-01 signed.pdf",
    "Rental 2025-06-01 signed.pdf",
  ];

  expect(getOutcomes(paths)).toEqual(["staged", "differentDate", "keep"]);
});

test("dates identify documents when the versions restart", () => {
  const paths = [
    "Stock 2025-01-31 v1.xlsx",
    "Stock 2025-01-31 v2.xlsx",
    "Stock 2025-02-28 v1.xlsx",
  ];

  expect(getOutcomes(paths)).toEqual(["staged", "keep", "differentDate"]);
});

test("dates identify documents when the version never rises", () => {
  expect(
    getOutcomes(["Stock 2025-01-31 v1.xlsx", "Stock 2025-02-28 v1.xlsx"]),
  ).toEqual(["differentDate", "keep"]);
});

test("dates identify documents when three of them have a final", () => {
  const paths = ["01-31", "02-28", "03-31"].map(
    (day) => `Stock 2025-${day} final.xlsx`,
  );

  expect(getOutcomes(paths)).toEqual([
    "differentDate",
    "differentDate",
    "keep",
  ]);
});

test("dates identify documents when a later date follows one day's final", () => {
  expect(
    getOutcomes(["Stock 2025-01-31 final.xlsx", "Stock 2025-02-28 final.xlsx"]),
  ).toEqual(["differentDate", "keep"]);
});

test("a date after the word final stamps a revision", () => {
  expect(
    getOutcomes(["Stock final 2025-01-31.xlsx", "Stock final 2025-02-28.xlsx"]),
  ).toEqual(["staged", "keep"]);
});

test.each([
  ["cv1.pdf", "cv2.pdf"],
  ["cv1.pdf", "cv2 final.pdf"],
  ["Resume 01.docx", "Resume 02.docx"],
])("%s and %s are a collection without an unnumbered original", (...paths) => {
  expect(getOutcomes(paths)).toEqual(["differentNumber", "keep"]);
});

test("numbers are revisions beside an unnumbered original", () => {
  expect(getOutcomes(["cv.pdf", "cv1.pdf", "cv2.pdf"])).toEqual([
    "staged",
    "staged",
    "keep",
  ]);
});

test("numbers after a marker are no collection", () => {
  expect(getOutcomes(["CV draft 1.pdf", "CV draft 2.pdf"])).toEqual([
    "staged",
    "keep",
  ]);
});

test("numbers are revisions when the name has an owner", () => {
  expect(getOutcomes(["Ana CV 1.pdf", "Ana CV 2.pdf"])).toEqual([
    "staged",
    "keep",
  ]);
});

test("three counters without an original are a renamed batch", () => {
  expect(
    getOutcomes(["Form (1).docx", "Form (2).docx", "Form (3).docx"]),
  ).toEqual(["differentNumber", "differentNumber", "keep"]);
});
