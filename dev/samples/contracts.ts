import range from "lodash/range";
import type { FakeFileSpec } from "../../test/fakes/directory/fakeDirectoryAccess";
import { createFiles, type FileRow } from "./createFiles";

function createInvoiceRow(month: number): FileRow {
  return [
    `Invoice_${1000 + month}.pdf`,
    78 + (month % 5),
    `2026-${String(month).padStart(2, "0")}-01`,
  ];
}

export function createContractFiles(): FakeFileSpec[] {
  return createFiles({
    "": [
      ["Rate card 2027.pdf", 212, "2026-12-20"],
      ["Insurance certificate.pdf", 340, "2026-03-02", "certificate"],
      ["Insurance certificate (1).pdf", 340, "2026-09-14", "certificate"],
      [".DS_Store", 6, "2026-12-20"],
    ],
    Board: [
      ["Board deck rev2.pptx", 14_200, "2026-10-05"],
      ["Board deck rev3.pptx", 15_900, "2026-10-19"],
      ["Board deck rev4.pptx", 16_400, "2026-10-12"],
      ["Minutes 2026-09-08.docx", 41, "2026-09-09"],
      ["Minutes 2026-10-13.docx", 44, "2026-10-14"],
      ["Minutes 2026-11-10.docx", 39, "2026-11-11"],
    ],
    "Clients/Alder & Finch": [
      ["Statement of work v1.docx", 96, "2026-05-04"],
      ["Statement of work v2.docx", 101, "2026-05-18"],
      ["Statement of work v3.docx", 108, "2026-06-01"],
      ["Terms and conditions.pdf", 188, "2026-01-12", "terms"],
    ],
    "Clients/Bäckerei Müller": [
      ["Rahmenvertrag Entwurf.pdf", 402, "2026-07-06"],
      ["Rahmenvertrag unterschrieben.pdf", 1_180, "2026-07-21"],
      ["Terms and conditions.pdf", 188, "2026-07-06", "terms"],
    ],
    "Clients/Corvid Labs": [
      [
        "Master services agreement with data processing addendum draft.docx",
        310,
        "2026-08-03",
      ],
      [
        "Master services agreement with data processing addendum v2 redline.docx",
        355,
        "2026-08-17",
      ],
      [
        "Master services agreement with data processing addendum v3 final.docx",
        322,
        "2026-08-24",
      ],
      ["Proposal.docx", 870, "2026-06-08"],
      ["Proposal (1).docx", 884, "2026-06-15"],
      ["Proposal (2).docx", 902, "2026-06-22"],
    ],
    Finance: [
      ["Budget old.xlsx", 512, "2026-08-30"],
      ["Budget v2.xlsx", 540, "2026-10-02"],
      ["Budget v3.xlsx", 561, "2026-11-06"],
      ["Budget FINAL.xlsx", 566, "2026-11-20"],
      ["Forecast.xlsx", 233, "2026-11-02"],
      ["Forecast - Copy.xlsx", 241, "2026-12-04"],
    ],
    "Finance/Invoices": range(1, 13).map(createInvoiceRow),
    Leases: [
      ["Harbor lease draft.docx", 1_900, "2026-11-02"],
      ["Harbor lease v4.docx", 2_100, "2026-11-24"],
      ["Harbor lease v5 comments.docx", 2_250, "2026-12-07"],
      ["Harbor lease v6.docx", 2_300, "2026-12-18", "lease v6"],
      ["Harbor lease v6 (1).docx", 2_300, "2026-12-19", "lease v6"],
      ["Harbor lease v7 signed.docx", 2_400, "2027-01-06"],
      ["~$rbor lease v6.docx", 1, "2026-12-18"],
      ["Site map.pdf", 5_400, "2026-10-11"],
      ["Survey.pdf", 8_800, "2026-10-15"],
    ],
    "Leases/old": [["Harbor lease v3.docx", 2_050, "2026-11-16"]],
    NDAs: [
      ["NDA Northwind draft.pdf", 120, "2026-04-07"],
      ["NDA Northwind final.pdf", 124, "2026-04-14"],
      ["NDA Northwind executed.pdf", 690, "2026-04-16"],
      ["秘密保持契約書_v1.pdf", 140, "2026-02-09"],
      ["秘密保持契約書_v2.pdf", 143, "2026-02-16"],
    ],
  });
}
