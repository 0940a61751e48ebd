import {
  HOUR_MS,
  mapAssessments,
  parseSpec,
  suggestSpecs,
  withEqualContent,
  withEqualDates,
  type FileSpec,
} from "../ruleFixtures";

function getScores(specs: FileSpec[]): (number | undefined)[] {
  const files = specs.map(parseSpec);
  const scores = mapAssessments(files, ({ score }) => score);
  return files.map(({ file }) => scores[file.relativePath]);
}

function getKeepPath(specs: FileSpec[]): string | undefined {
  return suggestSpecs(specs).members[0]?.file.relativePath;
}

describe("marker points", () => {
  test.each([
    ["signed", 40],
    ["executed", 40],
    ["approved", 40],
    ["final", 25],
    ["draft", -15],
    ["final signed approved", 40],
    ["final draft", 10],
    ["assinado", 40],
    ["not signed", 0],
    ["revised", 0],
  ])("gives the words '%s' %i points", (words, points) => {
    expect(
      getScores([{ path: `Offer ${words}.pdf`, modifiedAt: null }]),
    ).toEqual([points]);
  });

  test("adds one memory reason for each weighted marker", () => {
    const weights = new Map([
      ["final", 4],
      ["clean", -2],
      ["copy", 0],
      ["signed", 6],
    ]);

    const { members } = suggestSpecs(["Offer final clean copy.pdf"], weights);

    expect(
      members[0]?.assessment.reasons.filter(
        ({ signal }) => signal === "memory",
      ),
    ).toMatchObject([
      { marker: "final", points: 4 },
      { marker: "clean", points: -2 },
    ]);
  });
});

describe("version and recency points", () => {
  test("gives 20 to the highest version and 10 to the newest file", () => {
    expect(getScores(["Offer v2.pdf", "Offer v1.pdf"])).toEqual([20, 10]);
  });

  test("compares versions part by part", () => {
    expect(getScores(["Offer v2.11.pdf", "Offer v2.8.pdf"])).toEqual([20, 10]);
  });

  test("gives the points to every member that ties", () => {
    expect(getScores(withEqualDates("Offer v2.pdf", "Offer V2.0.pdf"))).toEqual(
      [30, 30],
    );
  });

  test("takes a trailing number as the version when none is explicit", () => {
    expect(getScores(["Offer (3).pdf", "Offer_2.pdf"])).toEqual([20, 10]);
  });

  test("ignores trailing numbers beside an explicit version", () => {
    expect(getScores(["Offer v1.pdf", "Offer_3.pdf"])).toEqual([20, 10]);
  });

  test("never takes a date as the version", () => {
    expect(getScores(["Offer_20240105.pdf", "Offer.pdf"])).toEqual([0, 10]);
  });
});

describe("exact duplicates", () => {
  test("takes 5 from every duplicate except the oldest", () => {
    expect(getScores(withEqualContent("a.pdf", "b.pdf", "c.pdf"))).toEqual([
      0, -5, 5,
    ]);
  });

  test.each([
    "Offer (1).pdf",
    "Offer 2.pdf",
    "Copy of Offer.pdf",
    "Offer - Copy (2).pdf",
    "Offer (conflicted copy).pdf",
    "Archive/Offer v9.pdf",
  ])("gives the redundant copy %s no version or recency points", (path) => {
    expect(getScores(withEqualContent("Offer.pdf", path))).toEqual([10, -5]);
  });

  test("counts the original as the oldest on equal dates", () => {
    const specs = ["Copy of Offer.pdf", "Offer.pdf"].map((path) => ({
      path,
      content: "a",
      modifiedAt: HOUR_MS,
    }));

    expect(getScores(specs)).toEqual([-5, 10]);
  });

  test("does not count empty files as duplicates", () => {
    const { members } = suggestSpecs([
      { path: "a v1.txt", content: "" },
      { path: "a v2.txt", content: "" },
    ]);

    expect(members.map(({ assessment }) => assessment.isDuplicate)).toEqual([
      false,
      false,
    ]);
  });
});

describe("ties", () => {
  test("prefers the newer file", () => {
    expect(
      getKeepPath(["Offer approved.pdf", "Offer signed.pdf", "Offer.pdf"]),
    ).toBe("Offer signed.pdf");
  });

  test("then prefers the larger file", () => {
    expect(getKeepPath(withEqualDates("a.pdf", "larger.pdf"))).toBe(
      "larger.pdf",
    );
  });

  test("then prefers the first path", () => {
    expect(getKeepPath(withEqualDates("b.pdf", "a.pdf"))).toBe("a.pdf");
  });
});
