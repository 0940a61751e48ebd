// Rules that correct an identity, in place, from the other names of the family.
import { groupByKey } from "../grouping/groupByKey";
import { compareVersions } from "../names/segment";
import type { Marker } from "../names/vocabulary/markers";
import {
  formatDate,
  getDocumentKey,
  type IdentifiedFile,
} from "./documentIdentity";

const STAGE_MARKERS: Marker[] = [
  "draft",
  "final",
  "approved",
  "signed",
  "executed",
];
const MIN_SERIES_FINAL_COUNT = 3;

function getLeadingStage({ member, identity }: IdentifiedFile): Marker | null {
  const first = member.segments[0];
  const isStage =
    identity.prefix !== "" &&
    first?.kind === "qualifier" &&
    STAGE_MARKERS.includes(first.marker);
  return isStage ? first.marker : null;
}

/**
 * "Draft lease" beside "Final lease" shows that both leading words are markers.
 */
export function mergeLeadingStages(files: IdentifiedFile[]): void {
  const prefixedFiles = files.filter(getLeadingStage);
  if (prefixedFiles.length < 2) return;
  const groups = groupByKey(prefixedFiles, ({ identity }) =>
    getDocumentKey({ ...identity, prefix: "" }),
  );
  for (const group of groups.values()) {
    const stages = new Set(group.map(getLeadingStage));
    if (!stages.has("draft") || stages.size === 1) continue;
    for (const { identity } of group) identity.prefix = "";
  }
}

function getDateOrder({ revisionDate }: IdentifiedFile): number {
  return revisionDate?.value ?? 0;
}

/**
 * True unless the versions rise with the dates, as when each month starts at
 * v1.
 */
function hasVersionsPerDate(files: IdentifiedFile[]): boolean {
  const timeline = files
    .flatMap((file) => {
      const { version } = file.member.signals;
      return version ? [{ version, date: getDateOrder(file) }] : [];
    })
    .sort(
      (first, second) =>
        first.date - second.date ||
        compareVersions(first.version, second.version),
    );
  if (timeline[0]?.date === timeline.at(-1)?.date) return false;
  const steps = timeline.map(({ version }, index) =>
    compareVersions(version, timeline[index - 1]?.version ?? version),
  );
  return steps.some((step) => step < 0) || steps.every((step) => step === 0);
}

function hasFinalsPerDate(files: IdentifiedFile[]): boolean {
  const finals = files.filter(({ member }) =>
    member.signals.markers.includes("final"),
  );
  return new Set(finals.map(getDateOrder)).size >= MIN_SERIES_FINAL_COUNT;
}

/**
 * A date that looks like a revision still identifies a document when another
 * name has it as an identifier, or when each date has its own versions or final.
 */
export function restoreIdentifyingDates(files: IdentifiedFile[]): void {
  const datedFiles = files.filter(({ revisionDate }) => revisionDate !== null);
  if (datedFiles.length === 0) return;
  const keys = new Set(files.map(({ identity }) => getDocumentKey(identity)));
  const groups = groupByKey(datedFiles, ({ identity }) =>
    getDocumentKey(identity),
  );
  for (const group of groups.values()) {
    const isSeries = hasVersionsPerDate(group) || hasFinalsPerDate(group);
    for (const { identity, revisionDate } of group) {
      const dates =
        identity.dates + (revisionDate ? formatDate(revisionDate) : "");
      if (isSeries || keys.has(getDocumentKey({ ...identity, dates })))
        identity.dates = dates;
    }
  }
}
