import { getOutcomes, withEqualContent } from "../ruleFixtures";

function expectBothKept(reason: string, paths: string[]): void {
  expect(getOutcomes(paths).sort()).toEqual([reason, "keep"].sort());
}

describe("keeps two documents apart", () => {
  test.each([
    ["North/Offer v1.docx", "South/Offer v2.docx"],
    ["Offer v1.docx", "South/Offer v2.docx"],
    ["Archive 2023/Offer.docx", "Offer.docx"],
    ["23 Archive/Offer.docx", "24 Archive/Offer.docx"],
    ["Archive/Payslip.pdf", "Payslip.pdf"],
    ["Archive/DSC_0007.jpg", "DSC_0007.jpg"],
    ["Old/Untitled.docx", "Untitled.docx"],
  ])("by directory: %s and %s", (...paths) =>
    expectBothKept("differentDirectory", paths),
  );

  test.each([
    ["Receipt_0071.pdf", "Receipt_0072.pdf"],
    ["Memo_1.docx", "Memo_2.docx"],
    ["DSC_0412.JPG", "DSC_0413.JPG"],
    ["Wedding final (1).jpg", "Wedding final (2).jpg"],
    ["Voucher.pdf", "Voucher (1).pdf"],
    ["Timesheet.xlsx", "Timesheet (1).xlsx"],
    ["Stromrechnung.docx", "Stromrechnung (1).docx"],
    ["Invoices/Harbor.docx", "Invoices/Harbor (1).docx"],
    ["Untitled document.docx", "Untitled document (1).docx"],
    ["Sales.csv", "Sales (1).csv"],
    ["Thesis figure 1.pdf", "Thesis figure 2.pdf"],
    ["Proposal 4711.docx", "Proposal 4712.docx"],
    ["Dose 0.1.xlsx", "Dose 0.5.xlsx"],
    ["Thesis comments 1.docx", "Thesis comments 2.docx"],
    ["API v1 guide v3.pdf", "API v2 guide v1.pdf"],
    [
      "Explanation of benefits for the Harbor family plan.pdf",
      "Explanation of benefits for the Harbor family plan (1).pdf",
    ],
    ["Invoices/2025/May/Harbor.docx", "Invoices/2025/May/Harbor (1).docx"],
    [
      "New Microsoft Word Document.docx",
      "New Microsoft Word Document (2).docx",
    ],
    [
      "Neues Microsoft Word-Dokument.docx",
      "Neues Microsoft Word-Dokument (2).docx",
    ],
    ["Rule (1) parking.docx", "Rule (2) parking.docx"],
    ["Manuscript 1 v3.docx", "Manuscript 2 v1.docx"],
    ["Propuesta.docx", "Propuesta 3.docx"],
    ["7.docx", "7 (1).docx"],
    ["Ana CV-1.png", "Ana CV-2.png"],
    ["Comments on thesis 1.docx", "Comments on thesis 2.docx"],
  ])("by number: %s and %s", (...paths) =>
    expectBothKept("differentNumber", paths),
  );

  test.each([
    ["Pension 2025-03-31.pdf", "Pension 2025-04-30.pdf"],
    ["Minutes 5 May 2025 final.docx", "Minutes 2 June 2025 final.docx"],
    ["Forecast 2024 final.xlsx", "Forecast 2025 final.xlsx"],
    ["Forecast March 2025 v1.xlsx", "Forecast April 2025 v2.xlsx"],
    ["Proposal 2024.docx", "Proposal 2025.docx"],
    ["Proposal workshop 2025-01-07.pptx", "Proposal workshop 2025-02-04.pptx"],
    ["Thesis report 2025-01-07.docx", "Thesis report 2025-02-04.docx"],
    ["Thesis Okafor 2025-01-07.pptx", "Thesis Okafor 2025-02-04.pptx"],
    ["Final demo 2024-05-01.pptx", "Final demo 2025-05-01.pptx"],
    ["2025-01-07 final.docx", "2025-02-04 final.docx"],
    ["Policy 101523 v1.pdf", "Policy 101524 v2.pdf"],
    [
      "Hours 2025-01-01 2025-01-31 v1.xlsx",
      "Hours 2025-02-01 2025-02-28 v2.xlsx",
    ],
    ["議事録2025年1月7日 v1.docx", "議事録2025年2月4日 v2.docx"],
  ])("by date: %s and %s", (...paths) =>
    expectBothKept("differentDate", paths),
  );

  test.each([
    ["Banner.svg", "Banner.png"],
    ["Stock.csv", "Stock.xlsx"],
  ])("by format: %s and %s", (...paths) =>
    expectBothKept("differentFormat", paths),
  );

  test.each([
    ["Offer v2_JD.docx", "Offer v2_MK.docx"],
    ["Offer.docx", "Offer revised by Ana.docx"],
    ["Oferta.docx", "Oferta (Copia conflictiva de Ana 2025-01-07).docx"],
    ["Offer.docx", "Offer (Ana's conflicted copy 2025-01-07).docx"],
  ])("by reviewer: %s and %s", (...paths) =>
    expectBothKept("reviewerCopy", paths),
  );

  test.each([
    ["Town map.pdf", "Old town map.pdf"],
    ["Physics test.pdf", "Physics final test.pdf"],
    ["Ana to Ben.pdf", "Ben to Ana.pdf"],
    ["West wing roof plan.pdf", "West wing roof plan detail.pdf"],
    ["Survey.xlsx", "Survey clean.xlsx"],
    ["Porch old.jpg", "Porch new.jpg"],
    ["Examen.pdf", "Examen final.pdf"],
    ["Integers.pdf", "Signed integers.pdf"],
    ["Old lease.pdf", "Lease.pdf"],
    ["Comments.docx", "Final.docx"],
  ])("by name: %s and %s", (...paths) =>
    expectBothKept("differentName", paths),
  );
});

describe("stages the earlier version of one document", () => {
  test.each([
    ["an explicit version", "Offer v1.docx", "Offer v2.docx"],
    ["a version within a series", "Lecture 3 v1.pptx", "Lecture 3 v2.pptx"],
    ["a negated approval", "Waiver unsigned.pdf", "Waiver signed.pdf"],
    [
      "markers in another language",
      "Vertrag Entwurf.pdf",
      "Vertrag unterschrieben.pdf",
    ],
    ["a name made of markers", "draft2.docx", "final.docx"],
    ["a number after a marker", "Offer final2.pdf", "Offer final3.pdf"],
    [
      "a number after a revised kind",
      "Dissertation 4.pdf",
      "Dissertation 5.pdf",
    ],
    [
      "a dotted number with a revised kind",
      "Thesis summary 0.8.pdf",
      "Thesis summary 0.9.pdf",
    ],
    ["a counter on an editable file", "Offer (1).docx", "Offer (2).docx"],
    ["a version joined to a kind", "proposalv1.docx", "proposalv2.docx"],
    ["a version joined to final", "Offer finalv1.pdf", "Offer finalv2.pdf"],
    ["a Chinese ordinal version", "报告第一版.docx", "报告第二版.docx"],
    ["a Japanese ordinal version", "規程_第1版.pdf", "規程_第2版.pdf"],
    ["a corrected file", "Essay.docx", "Essay corrected.docx"],
    [
      "a day on a titled thesis",
      "Thesis Okafor 2025-01-07.docx",
      "Thesis Okafor 2025-02-04.docx",
    ],
    [
      "a number on a proposal with a subject",
      "Grant proposal 1.pdf",
      "Grant proposal 2.pdf",
    ],
    ["a year on a thesis", "Thesis 2024.docx", "Thesis 2025.docx"],
    ["a résumé in another word order", "CV Ana.pdf", "Ana CV.pdf"],
    [
      "a leading marker on an agreement",
      "Garage lease.pdf",
      "Signed garage lease.pdf",
    ],
    ["a leading revised", "Seating plan.docx", "Revised seating plan.docx"],
    ["a final version of an exam", "Exam.docx", "Exam final version.docx"],
    ["a sorted archive directory", "zz_old/Offer.docx", "Offer.docx"],
    [
      "an archived number of a series",
      "Archive/Payslip 7.pdf",
      "Payslip 7.pdf",
    ],
    [
      "a date with a revised kind",
      "Grant proposal Jan 2025.docx",
      "Grant proposal Mar 2025.docx",
    ],
    [
      "a day beside a version",
      "Offer v1 7.1.2025.pdf",
      "Offer v2 14.2.2025.pdf",
    ],
    ["a year on a résumé", "CV Ana 2023.pdf", "CV Ana 2025.pdf"],
    [
      "a leading marker before a revised kind",
      "Thesis.docx",
      "Final thesis.docx",
    ],
    ["a leading marker that is set off", "DRAFT - Offer.docx", "Offer.docx"],
    ["an equivalent format", "Offer v1.doc", "Offer v2.odt"],
    ["an archive directory", "Archive/Harbor/Offer.docx", "Harbor/Offer.docx"],
    ["version directories", "Version 1/Offer.docx", "Version 2/Offer.docx"],
  ])("with %s", (_, earlierPath, laterPath) => {
    expect(getOutcomes([earlierPath, laterPath])).toEqual(["staged", "keep"]);
  });
});

test("a shared template does not join two documents", () => {
  const specs = [
    ...withEqualContent("North bid v1.docx", "South bid v1.docx"),
    "North bid v2.docx",
    "South bid v2.docx",
  ];

  expect(getOutcomes(specs)).toEqual([
    "staged",
    "staged",
    "differentName",
    "keep",
  ]);
});
