// The retention rules behind the reason "laterVersion". See retentionRules.ts.
import max from "lodash/max";
import maxBy from "lodash/maxBy";
import { compareVersions, type NameDate } from "../names/segment";
import { getHighestVersion, type ScoredFile } from "../scoring/rankFiles";

const MAX_MINOR_VERSION_STEP = 10;
const READING_INDEXES = [0, 1, 2];

export function findHigherVersions(
  files: ScoredFile[],
  best: ScoredFile,
): ScoredFile[] {
  const highest = getHighestVersion(
    files.map(({ signals }) => signals.version),
  );
  if (
    !highest ||
    !best.signals.version ||
    compareVersions(best.signals.version, highest) >= 0
  )
    return [];
  return files.filter(
    ({ signals }) =>
      signals.version && compareVersions(signals.version, highest) === 0,
  );
}

/**
 * Versions compare part by part, but a jump from 1.5 to 1.41 suggests decimals,
 * where 1.5 is the later one.
 */
export function findHigherDecimal(
  files: ScoredFile[],
  best: ScoredFile,
): ScoredFile[] {
  if (best.version?.parts.length !== 2) return [];
  const [major, minor = 0] = best.version.parts;
  const getMinor = ({ version }: ScoredFile): number =>
    version?.parts[0] === major ? (version?.parts[1] ?? 0) : 0;
  const previous = maxBy(
    files.filter((scored) => getMinor(scored) < minor),
    getMinor,
  );
  if (!previous || minor - getMinor(previous) <= MAX_MINOR_VERSION_STEP)
    return [];
  const getFraction = (scored: ScoredFile): number =>
    Number(`0.${getMinor(scored)}`);
  const highest = maxBy(files, getFraction);
  return highest && getFraction(highest) > getFraction(best) ? [highest] : [];
}

/** The latest date in the file's name. */
function getNameDate({ member }: ScoredFile): NameDate | undefined {
  let latest: NameDate | undefined;
  for (const segment of member.segments) {
    if (segment.kind === "date" && segment.date.value > (latest?.value ?? 0))
      latest = segment.date;
  }
  return latest;
}

/**
 * The values of `dates` in each order of year, month and day that fits them
 * all.
 */
function getConsistentReadings(dates: NameDate[]): number[][] {
  const consistentReadings = READING_INDEXES.map((index) =>
    dates.map(({ value, readings }) =>
      readings ? (readings[index] ?? 0) : value,
    ),
  ).filter((values) => !values.includes(0));
  return consistentReadings.length > 0
    ? consistentReadings
    : [dates.map(({ value }) => value)];
}

/**
 * Where day and month can be swapped, the latest file of each reading is
 * retained.
 */
export function findLaterDates(
  files: ScoredFile[],
  best: ScoredFile,
): ScoredFile[] {
  if (!getNameDate(best)) return [];
  const datedFiles = [best, ...files].filter(getNameDate);
  const dates = datedFiles.flatMap((scored) => getNameDate(scored) ?? []);
  return getConsistentReadings(dates).flatMap((values) => {
    const latestValue = max(values);
    return values[0] === latestValue
      ? []
      : datedFiles.filter((_, index) => values[index] === latestValue);
  });
}
