import range from "lodash/range";
import type { FakeFileSpec } from "../../test/fakes/directory/fakeDirectoryAccess";
import { createFiles, type FileRow } from "./createFiles";

const CHAPTER_TITLES = ["Introduction", "Methods", "Results", "Discussion"];

function createChapterRows(title: string, index: number): FileRow[] {
  return range(1, index + 3).map((version) => [
    `Chapter ${index + 1} ${title} v${version}.docx`,
    400 * (index + 1) + 35 * version,
    `2026-0${index + 3}-1${version}`,
  ]);
}

export function createThesisFiles(): FakeFileSpec[] {
  return createFiles({
    "": [
      ["Thesis draft.docx", 8_200, "2026-08-03"],
      ["Thesis_2026-09-14.docx", 11_400, "2026-09-14"],
      ["Thesis final.docx", 12_100, "2026-10-20"],
      ["Thesis final2.docx", 12_150, "2026-10-27"],
      ["Thesis FINAL approved.docx", 12_200, "2026-11-18"],
      ["Thesis FINAL approved.pdf", 18_900, "2026-11-18"],
      ["Résumé_v1.pdf", 88, "2026-02-02"],
      ["Résumé_v2.pdf", 91, "2026-11-25"],
      ["references.bib", 164, "2026-10-26"],
      ["Thumbs.db", 12, "2026-10-26"],
    ],
    Chapters: CHAPTER_TITLES.flatMap(createChapterRows),
    Defence: [
      ["Defence slides V1.2.pptx", 21_000, "2026-11-02"],
      ["Defence slides V1.9.pptx", 24_500, "2026-11-09"],
      ["Defence slides V1.10.pptx", 24_900, "2026-11-12"],
    ],
    Feedback: [
      ["Abstract v2.docx", 24, "2026-10-01"],
      ["Abstract v2_JM.docx", 27, "2026-10-05"],
      ["Abstract v2_RK.docx", 26, "2026-10-06"],
    ],
    Figures: [
      ...range(1, 7).map((number): FileRow => [
        `Figure_${number}.png`,
        900 + 70 * number,
        `2026-07-0${number}`,
      ]),
      ["Site photo.jpg", 3_600, "2026-05-22", "photo"],
      ["Site photo copy.jpg", 3_600, "2026-07-02", "photo"],
    ],
    "Review/Chapters": [
      ["Chapter 1 Introduction v1.docx", 390, "2026-02-20"],
      ["Outline.docx", 18, "2026-01-15"],
    ],
  });
}
