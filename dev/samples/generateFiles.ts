import range from "lodash/range";
import { createRandom, type Random } from "./createRandom";

export interface GeneratedFile {
  path: string;
  /** Equal for files that have the same bytes. */
  content: string;
  sizeBytes: number;
  modifiedAt: number;
}

const NAME_STARTS =
  "Ash Bel Cor Dun El Fair Glen Hart Iver Kings Lang Mar North Oak Pem Red Stan Thorn West Yar Mül Søn".split(
    " ",
  );
const NAME_ENDS =
  "by ford wick ton field more stead wood dale gate well brook mont shaw ridge".split(
    " ",
  );
const TOPICS =
  "warehouse retail brand audit payroll fleet cloud harbor campus clinic solar export studio transit safety résumé".split(
    " ",
  );
const KINDS =
  "contract,proposal,report,budget,policy,project plan,pitch deck,lease,service agreement,risk assessment".split(
    ",",
  );
const SERIES = ["Invoice", "Receipt", "IMG", "Timesheet", "Scan"];
const DEPARTMENTS = ["Legal", "Finance", "Sales", "Projects", "People"];
const EXTENSIONS = ["docx", "docx", "pdf", "pdf", "xlsx", "pptx"];
const VERSION_PILES = [
  [" v1", " v2", " v3", " v4", " final", " signed"],
  [" draft", " draft 2", " FINAL", " final2"],
  ["", " (1)", " (2)"],
  [" rev A", " rev B", " rev C approved"],
  [" V1.1", " V1.2", " V2.0 redline", " V2.0 clean"],
  [" 2025-03-04", " 2025-04-18", " 2025-06-02 final"],
  [" old", "", " - Copy"],
];
const FIRST_MODIFIED_AT = Date.UTC(2024, 0, 1);
const DAY_MS = 24 * 60 * 60 * 1000;

function generateCompanyName(random: Random): string {
  return random.pickItem(NAME_STARTS) + random.pickItem(NAME_ENDS);
}

/** The names of one single file, version pile or series, oldest first. */
function generateNames(random: Random, company: string): string[] {
  const extension = random.pickItem(EXTENSIONS);
  const title = `${company} ${random.pickItem(TOPICS)} ${random.pickItem(KINDS)}`;
  const percentile = random.getInteger(100);
  if (percentile < 55) return [`${title}.${extension}`];
  if (percentile < 93) {
    const separator = random.pickItem([" ", " ", "_"]);
    return random
      .pickItem(VERSION_PILES)
      .map((suffix) =>
        `${title}${suffix}.${extension}`.replaceAll(" ", separator),
      );
  }
  const series = random.pickItem(SERIES);
  const firstNumber = 1000 + random.getInteger(8000);
  return range(3 + random.getInteger(14)).map(
    (index) => `${series}_${firstNumber + index}.pdf`,
  );
}

/** An office's shared drive. One `seed` always gives the same files. */
export function generateFiles(
  fileCount: number,
  seed: number,
): GeneratedFile[] {
  const random = createRandom(seed);
  const companies = range(Math.ceil(fileCount / 100)).map(() =>
    generateCompanyName(random),
  );
  const filesByPath = new Map<string, GeneratedFile>();
  while (filesByPath.size < fileCount) {
    const company = random.pickItem(companies);
    const directoryPath = `${random.pickItem(DEPARTMENTS)}/${company}`;
    let modifiedAt = FIRST_MODIFIED_AT + random.getInteger(900) * DAY_MS;
    let previousFile: GeneratedFile | undefined;
    for (const name of generateNames(random, company)) {
      const path = `${directoryPath}/${name}`;
      modifiedAt += (1 + random.getInteger(9)) * DAY_MS;
      const isDuplicate = random.getInteger(100) < 8;
      previousFile =
        isDuplicate && previousFile
          ? { ...previousFile, path, modifiedAt }
          : {
              path,
              modifiedAt,
              content: path,
              sizeBytes: 4000 + random.getInteger(92_000),
            };
      filesByPath.set(path.toLowerCase(), previousFile);
    }
  }
  return [...filesByPath.values()].slice(0, fileCount);
}
