import { parseSpec } from "../ruleFixtures";

describe("markers", () => {
  test.each([
    ["Offer_SIGNED.pdf", "signed"],
    ["Offer (fully executed).pdf", "executed"],
    ["OfferApproved.pdf", "approved"],
    ["Offer final2.pdf", "final"],
    ["Offer final version.pdf", "final"],
    ["[Draft] Offer.pdf", "draft"],
    ["Copy of Offer.pdf", "copy"],
    ["Offer - Copy (2).pdf", "copy"],
    ["Offer revised.pdf", "revised"],
    ["Offer updated.pdf", "updated"],
    ["Offer clean.pdf", "clean"],
    ["Offer redline.pdf", "redline"],
    ["Offer track_changes.pdf", "tracked"],
    ["Offer with comments.pdf", "comments"],
    ["Offer aprobada.pdf", "approved"],
    ["Offer (versão final).pdf", "final"],
    ["Offer signée.pdf", "signed"],
    ["Kopie von Offer.pdf", "copy"],
    ["Offer Entwurf.pdf", "draft"],
  ])("reads the marker of %s as %s", (name, marker) => {
    expect(parseSpec(name)).toMatchObject({
      stem: "offer",
      signals: { markers: [marker] },
    });
  });

  test.each([
    ["报价最终版.pdf", "报价", "final"],
    ["报价（已签署）.pdf", "报价", "signed"],
    ["規約承認済み.pdf", "規約", "approved"],
    ["規約のコピー.pdf", "規約", "copy"],
  ])("splits the marker off the unspaced name %s", (name, stem, marker) => {
    expect(parseSpec(name)).toMatchObject({
      stem,
      signals: { markers: [marker] },
    });
  });

  test.each([
    "Redesigned",
    "Finalists",
    "Copyright",
    "Oldham",
    "Draftsman",
    "復旧",
  ])("finds no marker inside the word %s", (word) => {
    expect(parseSpec(`${word}.pdf`).signals.markers).toEqual([]);
  });

  test.each([
    ["Offer unsigned.pdf", "unsigned"],
    ["Offer_NOT_SIGNED.pdf", "unsigned"],
    ["Offer un-signed.pdf", "unsigned"],
    ["Offer to be approved.pdf", "unapproved"],
    ["Offer not yet final.pdf", "unfinished"],
    ["Offer non signé.pdf", "unsigned"],
    ["Offer não assinado.pdf", "unsigned"],
    ["Offer nicht genehmigt.pdf", "unapproved"],
    ["Offer未签署.pdf", "unsigned"],
  ])("reads the negation in %s as %s", (name, marker) => {
    expect(parseSpec(name)).toMatchObject({
      stem: "offer",
      signals: { markers: [marker] },
    });
  });
});

describe("versions", () => {
  test.each([
    ["Offer V1.3.pdf", "v1.3"],
    ["Offer v.2.pdf", "v2"],
    ["Offer ver 4.pdf", "v4"],
    ["Offer - Version 3.pdf", "v3"],
    ["Offer_rev12.pdf", "v12"],
    ["Offer rev B.pdf", "rev B"],
    ["OfferV2.pdf", "v2"],
    ["Offer FINALv2.pdf", "v2"],
    ["Offer_v1_2.pdf", "v1.2"],
    ["Offer v2b.pdf", "v2b"],
    ["Offer_v2_1-5-2024.pdf", "v2"],
    ["Offer v1.10", "v1.10"],
    ["Offer.v3", "v3"],
  ])("reads the version of %s as %s", (name, label) => {
    expect(parseSpec(name)).toMatchObject({
      stem: "offer",
      signals: { version: { label } },
    });
  });

  test("splits a version off a lowercase word", () => {
    expect(parseSpec("budgetv2.xlsx").signals.version?.label).toBe("v2");
  });

  test.each([
    "inv12.pdf",
    "Ivanov2.pdf",
    "CV2.pdf",
    "Quiz version B.pdf",
    "Offer v20240105.pdf",
    "Offer v2024-01-05.pdf",
  ])("finds no version in %s", (name) => {
    expect(parseSpec(name).signals.version).toBeNull();
  });

  test.each([
    "Offer_3.pdf",
    "Offer 3.pdf",
    "Offer-3.pdf",
    "Offer (3).pdf",
    "Offer copy 3.pdf",
    "Offer R3.pdf",
  ])("reads the trailing number of %s", (name) => {
    expect(parseSpec(name)).toMatchObject({
      stem: "offer",
      signals: { number: { parts: [3] } },
    });
  });

  test("leaves a number that is joined to a word in the stem", () => {
    expect(parseSpec("Forecast Q3.xlsx").stem).toBe("forecast q3");
  });
});

describe("stems", () => {
  test.each([
    "Sales\u00a0Offer.pdf",
    "Ｓａｌｅｓ　Ｏｆｆｅｒ．ｐｄｆ",
    "sales__offer .PDF",
    "Sales - Offer.pdf.pdf",
    "Sales Offer.docx.pdf",
    "Sales\u200b Offe\u0301r.pdf",
    "Sales Offer_JD_MK.pdf",
    "Sales Offer v2 abe.pdf",
    "Sales Offer revised by Ana Ruiz.pdf",
    "Sales Offer (Ana's conflicted copy 2024-01-05).pdf",
    "Sales Offer.sync-conflict-20240105-101500-K3XQ7ZA.pdf",
    "Sales Offer-LAPTOP-4F7H2K9L.pdf",
  ])("reduces %s to its title", (name) => {
    expect(parseSpec(name)).toMatchObject({
      stem: "sales offer",
      name: { format: { key: "pdf" } },
    });
  });

  test.each([
    ["Ana CV.pdf", "ana cv"],
    ["Things to do.txt", "things to do"],
    ["Council tax.pdf", "council tax"],
  ])("takes no initials from %s", (name, stem) => {
    expect(parseSpec(name).stem).toBe(stem);
  });
});
