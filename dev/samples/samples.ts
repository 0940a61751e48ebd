import type { FakeFileSpec } from "../../test/fakes/directory/fakeDirectoryAccess";
import { createContractFiles } from "./contracts";
import { generateFiles } from "./generateFiles";
import { createCloudFiles, createTidyFiles } from "./household";
import { createThesisFiles } from "./thesis";

export interface Sample {
  name: string;
  description: string;
  createFiles(): FakeFileSpec[];
  /** Added to each storage call, so that a small scan can be watched. */
  delayMs?: number;
}

export const SAMPLES: Sample[] = [
  {
    name: "Contracts",
    description: "Client contracts, with series and duplicates",
    createFiles: createContractFiles,
    delayMs: 15,
  },
  {
    name: "Thesis",
    description: "Chapters, figures and supervisors' comments",
    createFiles: createThesisFiles,
    delayMs: 15,
  },
  {
    name: "Shared drive",
    description: "20,000 files",
    createFiles: () => generateFiles(20_000, 1),
  },
  {
    name: "Slow drive",
    description: "Slow enough to watch the scan and cancel it",
    createFiles: () => generateFiles(248, 3),
    delayMs: 600,
  },
  {
    name: "Whole backup",
    description: "Over the limit",
    createFiles: () => generateFiles(20_500, 2),
  },
  {
    name: "House purchase",
    description: "In the cloud, and partly not downloaded",
    createFiles: createCloudFiles,
    delayMs: 15,
  },
  {
    name: "Recipes",
    description: "Already tidy",
    createFiles: createTidyFiles,
  },
  { name: "Empty", description: "No files", createFiles: () => [] },
];
