import { getOutcomes } from "../ruleFixtures";

test("a leading draft beside a leading final makes both words markers", () => {
  expect(getOutcomes(["Draft offer.docx", "Final offer.docx"])).toEqual([
    "staged",
    "keep",
  ]);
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
