import { countFamilies, withEqualContent } from "../ruleFixtures";

test.each([
  ["equal stems", "Offer_v1.docx", "offer FINAL (2).docx"],
  ["formats of one extension family", "Offer.odt", "Offer.docx"],
  ["different directories", "North/Offer.pdf", "South/Offer.pdf"],
  ["different normalization forms", "Cafe\u0301 v1.pdf", "Caf\u00e9 v2.pdf"],
  ["different separators", "TimePlan.pdf", "time_plan.pdf"],
  ["reordered words", "Harbor offer.pdf", "Offer Harbor.pdf"],
  [
    "one word added to four",
    "West wing roof plan.pdf",
    "West wing roof plan detail.pdf",
  ],
  [
    "similar stems that share an extended marker",
    "West wing roof revised.pdf",
    "West wing roof plan revised.pdf",
  ],
  ["stems that differ by an underscore number", "Unit_2_3.pdf", "Unit 2.pdf"],
  ["empty stems in one directory", "a/draft2.docx", "a/signed.docx"],
])("groups %s", (_, first, second) => {
  expect(countFamilies([first, second])).toBe(1);
});

test.each([
  ["different extension families", "Offer.docx", "Offer.pdf"],
  [
    "similar stems in different extension families",
    "West wing roof plan.pdf",
    "West wing roof plan detail.docx",
  ],
  [
    "one word added to three",
    "West wing roof.pdf",
    "West wing roof detail.pdf",
  ],
  [
    "one word of four replaced",
    "West wing roof plan.pdf",
    "West wing roof cost.pdf",
  ],
  ["empty stems in different directories", "a/revised.docx", "b/revised.docx"],
  ["different names in another script", "规约_v1.pdf", "报价_v1.pdf"],
  ["words that differ by a sign", "F# guide.pdf", "F guide.pdf"],
  ["names that differ by a unit", "Margin %.xlsx", "Margin.xlsx"],
  ["different emoji", "🎉.png", "🎂.png"],
])("separates %s", (_, first, second) => {
  expect(countFamilies([first, second])).toBe(2);
});

test("groups equal content under any name and extension", () => {
  expect(countFamilies(withEqualContent("Offer.pdf", "attachment.bin"))).toBe(
    1,
  );
});

test("does not link empty files by their content", () => {
  expect(
    countFamilies([
      { path: "done.txt", content: "" },
      { path: "ideas.txt", content: "" },
    ]),
  ).toBe(2);
});

test("joins two stems through a file that has the content of one", () => {
  expect(
    countFamilies([
      "Offer v1.pdf",
      ...withEqualContent("Offer v2.pdf", "Terms v1.pdf"),
      "Terms v2.pdf",
    ]),
  ).toBe(1);
});
