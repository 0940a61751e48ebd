import {
  HOUR_MS,
  getOutcomes,
  withEqualContent,
  withEqualDates,
} from "../ruleFixtures";

describe("signedCopy", () => {
  test.each([
    "Waiver v1 signed.pdf",
    "Waiver v1 executed.pdf",
    "Signed/Waiver v1.pdf",
  ])("retains %s", (path) => {
    expect(getOutcomes([path, "Waiver v2 signed.pdf"])).toEqual([
      "signedCopy",
      "keep",
    ]);
  });

  test("stages a signed file whose bytes are kept", () => {
    expect(
      getOutcomes(
        withEqualContent("Waiver signed.pdf", "Waiver signed (1).pdf"),
      ),
    ).toEqual(["keep", "staged"]);
  });
});

describe("laterVersion", () => {
  test("retains a higher version than the final", () => {
    expect(
      getOutcomes(["Deck v4.pptx", "Deck v2.pptx", "Deck v3 final.pptx"]),
    ).toEqual(["laterVersion", "staged", "keep"]);
  });

  test("stages the highest version when the best file has none", () => {
    expect(getOutcomes(["Deck v4.pptx", "Deck final.pptx"])).toEqual([
      "staged",
      "keep",
    ]);
  });

  test("retains a later date in the name", () => {
    expect(
      getOutcomes(["Thesis 2025-03-20.docx", "Thesis 2025-01-20.docx"]),
    ).toEqual(["laterVersion", "keep"]);
  });

  test("retains a date that is later if day and month are swapped", () => {
    expect(
      getOutcomes(["Thesis 05-02-2025.docx", "Thesis 01-03-2025.docx"]),
    ).toEqual(["laterVersion", "keep"]);
  });

  test("reads every date in the order that one of them shows", () => {
    expect(
      getOutcomes(["Thesis 05-02-2025.docx", "Thesis 14-03-2025.docx"]),
    ).toEqual(["staged", "keep"]);
  });

  test("retains the highest decimal after a jump in the minor version", () => {
    expect(
      getOutcomes(["Deck v2.3.pptx", "Deck v2.35.pptx", "Deck v2.4.pptx"]),
    ).toEqual(["staged", "keep", "laterVersion"]);
  });

  test("retains a revised file that is older by only an hour", () => {
    const specs = [
      ...withEqualDates("Deck v2 revised.pptx"),
      { path: "Deck v2.pptx", modifiedAt: 2 * HOUR_MS },
    ];

    expect(getOutcomes(specs)).toEqual(["laterVersion", "keep"]);
  });

  test("stages a revised file behind a higher version of the same date", () => {
    expect(
      getOutcomes(withEqualDates("Deck v1 revised.pptx", "Deck v2.pptx")),
    ).toEqual(["staged", "keep"]);
  });

  test("stages a revised file that is a day older", () => {
    expect(getOutcomes(["Deck revised.pptx", "Deck.pptx"])).toEqual([
      "staged",
      "keep",
    ]);
  });

  test("stages v2.9 behind v2.10", () => {
    expect(getOutcomes(["Deck v2.10.pptx", "Deck v2.9.pptx"])).toEqual([
      "keep",
      "staged",
    ]);
  });

  test("retains the best file of a document whose other file is the keep", () => {
    const paths = ["Part 1 final.docx", "Part 2 v7.docx", "Part 1 v2.docx"];

    expect(getOutcomes(paths)).toEqual([
      "keep",
      "differentNumber",
      "newerEdit",
    ]);
  });
});

describe("cleanCopy", () => {
  test.each([
    "Offer redline.docx",
    "Offer tracked.docx",
    "Offer comments.docx",
    "Offer old.docx",
    "Offer - Copy.docx",
    "Archive/Offer.docx",
  ])("retains the best clean file when the best file is %s", (path) => {
    expect(getOutcomes(["Offer draft.docx", "Offer.docx", path])).toEqual([
      "staged",
      "cleanCopy",
      "keep",
    ]);
  });

  test("retains content when the best file is empty", () => {
    expect(
      getOutcomes([
        "Offer v1 copy.docx",
        { path: "Offer v2.docx", content: "" },
      ]),
    ).toEqual(["cleanCopy", "keep"]);
  });

  test("retains nothing more when every file is archived", () => {
    expect(
      getOutcomes(["Archive/Offer v1.docx", "Archive/Offer v2.docx"]),
    ).toEqual(["staged", "keep"]);
  });
});

describe("newerEdit", () => {
  test("retains an unmarked file that is newer than the final", () => {
    expect(getOutcomes(["Offer final.docx", "Offer.docx"])).toEqual([
      "keep",
      "newerEdit",
    ]);
  });

  test("stages a file that is newer by only an hour", () => {
    const specs = [
      ...withEqualDates("Offer final.docx"),
      { path: "Offer.docx", modifiedAt: 2 * HOUR_MS },
    ];

    expect(getOutcomes(specs)).toEqual(["keep", "staged"]);
  });

  test("stages a newer file behind a signed one", () => {
    expect(getOutcomes(["Offer signed.docx", "Offer.docx"])).toEqual([
      "keep",
      "staged",
    ]);
  });

  test.each([
    "Offer v1.docx",
    "Offer draft.docx",
    "Offer old.docx",
    "Offer copy.docx",
    "Drafts/Offer.docx",
  ])("stages the newer %s, whose path says that it is earlier", (path) => {
    expect(getOutcomes(["Offer v2 final.docx", path])).toEqual([
      "keep",
      "staged",
    ]);
  });

  test("retains the newest edit when a draft is newer still", () => {
    expect(
      getOutcomes(["Offer final.docx", "Offer.docx", "Offer draft.docx"]),
    ).toEqual(["keep", "newerEdit", "staged"]);
  });

  test("does not count a redundant copy as an edit", () => {
    const specs = [
      { path: "Offer.docx", content: "a" },
      "Offer final.docx",
      { path: "Offer (1).docx", content: "a" },
    ];

    expect(getOutcomes(specs)).toEqual(["staged", "keep", "staged"]);
  });
});
