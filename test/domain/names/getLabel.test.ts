import { suggestSpecs } from "../ruleFixtures";

test.each([
  ["Harbor_Lease_v2_FINAL.docx", "Harbor_Lease"],
  ["Copy of Présentation (2).pptx", "Présentation"],
  ["2024-01-05 Lease (signed).pdf", "Lease"],
  ["Lease (draft Harbor).pdf", "Lease (Harbor)"],
  ["Receipt #12.pdf", "Receipt"],
  ["Learn C# v2.pdf", "Learn C#"],
  ["报价最终版.pdf", "报价"],
])("labels %s without its markers", (name, label) => {
  expect(suggestSpecs([name]).label).toBe(label);
});

test("retains a leading word that only looks like a marker", () => {
  expect(suggestSpecs(["Old town map v2.pdf"]).label).toBe("Old town map");
});

test("uses the whole name when it is made of markers", () => {
  expect(suggestSpecs(["Final v2.docx"]).label).toBe("Final v2");
});

test("removes initials that only some members have", () => {
  expect(suggestSpecs(["Lease.docx", "Lease JD.docx"]).label).toBe("Lease");
});

test("retains short words that every member has", () => {
  expect(suggestSpecs(["Prices UK v1.pdf", "Prices UK v2.pdf"]).label).toBe(
    "Prices UK",
  );
});
