import type { FakeFileSpec } from "../../test/fakes/directory/fakeDirectoryAccess";
import { createFiles } from "./createFiles";

export function createCloudFiles(): FakeFileSpec[] {
  return [
    ...createFiles({
      "": [
        ["Offer letter draft.pdf", 95, "2026-09-01"],
        ["Offer letter final.pdf", 98, "2026-09-04"],
        ["Offer letter signed.pdf", 640, "2026-09-05"],
        ["Moving costs.xlsx", 31, "2026-10-10"],
        ["Moving costs v2.xlsx", 35, "2026-11-01"],
      ],
      Mortgage: [
        ["Statement 2026-10.pdf", 72, "2026-11-01"],
        ["Statement 2026-11.pdf", 73, "2026-12-01"],
      ],
    }),
    { path: "Mortgage/Mortgage deed signed.pdf", kind: "notDownloaded" },
    { path: "Survey report.pdf", kind: "notDownloaded" },
    { path: "Floor plan.pages", kind: "package" },
  ];
}

export function createTidyFiles(): FakeFileSpec[] {
  return createFiles({
    "": [
      ["Banana bread.pdf", 210, "2026-02-11"],
      ["Lentil soup.docx", 34, "2026-04-19"],
      ["Paella.pdf", 480, "2026-07-30"],
      ["Shopping list.txt", 1, "2026-12-28"],
    ],
  });
}
