// Rules that correct an identity, in place, from the other names of the family.
import max from "lodash/max";
import { groupByKey } from "../grouping/groupByKey";
import { isProfileKind } from "../names/documentKind";
import { compareVersions, type Segment } from "../names/segment";
import type { Marker } from "../names/vocabulary/markers";
import {
  formatDate,
  getDocumentKey,
  type IdentifiedFile,
} from "./documentIdentity";
import { getFileKind } from "./revisionEvidence";

const LATER_STAGES: Marker[] = ["final", "approved", "signed", "executed"];
const MIN_SERIES_FINAL_COUNT = 3;
const MIN_RENAMED_BATCH_SIZE = 3;

function groupByDocument(files: IdentifiedFile[]): IdentifiedFile[][] {
  return [
    ...groupByKey(files, ({ identity }) => getDocumentKey(identity)).values(),
  ];
}

function getLeadingMarker({ member }: IdentifiedFile): Marker | null {
  const first = member.segments[0];
  return first?.kind === "qualifier" ? first.marker : null;
}

function isLeadingDraft(file: IdentifiedFile): boolean {
  return getLeadingMarker(file) === "draft";
}

function hasLaterStage(file: IdentifiedFile): boolean {
  const leadingMarker = getLeadingMarker(file);
  return leadingMarker
    ? LATER_STAGES.includes(leadingMarker)
    : file.member.signals.markers.some((marker) =>
        LATER_STAGES.includes(marker),
      );
}

/**
 * "Draft plan" beside "Final plan" or "Plan signed" shows that the leading
 * words are markers. "Final exam" may still be another exam of its series.
 */
export function mergeLeadingStages(files: IdentifiedFile[]): void {
  if (!files.some(isLeadingDraft)) return;
  const markedFiles = files.filter(
    (file) =>
      (isLeadingDraft(file) || hasLaterStage(file)) &&
      getFileKind(file.member) !== "series",
  );
  const groups = groupByKey(markedFiles, ({ identity }) =>
    getDocumentKey({ ...identity, prefix: "" }),
  );
  for (const group of groups.values()) {
    if (!group.some(isLeadingDraft) || !group.some(hasLaterStage)) continue;
    for (const { identity } of group) identity.prefix = "";
  }
}

/** True for "resume1", which names no owner. */
function isBareProfile({ member }: IdentifiedFile): boolean {
  return isProfileKind(member.stem);
}

/** The 2 of "CV 2", but not that of "CV draft 2". */
function getNumberAfterWord({
  member,
  revisionNumber,
}: IdentifiedFile): Segment | null {
  if (!revisionNumber) return null;
  const previous = member.segments.findLast(
    ({ start }) => start < revisionNumber.start,
  );
  return previous?.kind === "word" ? revisionNumber : null;
}

function hasNumberOne({ revisionNumber }: IdentifiedFile): boolean {
  return revisionNumber !== null && Number(revisionNumber.text) === 1;
}

/**
 * Revisions follow an unnumbered original. Without one, "resume1", "resume2"
 * are a collection, and "Form (1)" to "Form (3)" were renamed as a batch.
 */
function isNumberedCollection(files: IdentifiedFile[]): boolean {
  const numbers = files.flatMap((file) => getNumberAfterWord(file) ?? []);
  if (numbers.length < files.length || !files.some(hasNumberOne)) return false;
  const isRenamedBatch =
    files.length >= MIN_RENAMED_BATCH_SIZE &&
    numbers.every(({ kind }) => kind === "counter");
  return isRenamedBatch || files.every(isBareProfile);
}

/** The numbers of a collection identify its documents. */
export function restoreIdentifyingNumbers(files: IdentifiedFile[]): void {
  // Most stems have no file numbered 1, and so need no document key.
  const stems = new Set(
    files.filter(hasNumberOne).map(({ member }) => member.stem),
  );
  if (stems.size === 0) return;
  const candidates = files.filter(({ member }) => stems.has(member.stem));
  for (const group of groupByDocument(candidates).filter(
    isNumberedCollection,
  )) {
    for (const { identity, revisionNumber } of group)
      identity.numbers += `${revisionNumber?.text};`;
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
 * "Board pack 31 Jan final" is the final of that day, so a later date is another
 * pack. In "Board pack final 31 Jan", the date only stamps the final.
 */
function hasDateAfterFinal(files: IdentifiedFile[]): boolean {
  const latestDate = max(files.map(getDateOrder));
  return files.some((file) => {
    const { segments } = file.member;
    const finalIndex = segments.findIndex(
      (segment) => segment.kind === "marker" && segment.marker === "final",
    );
    return (
      getDateOrder(file) !== latestDate &&
      segments.findIndex(({ kind }) => kind === "date") < finalIndex &&
      getFileKind(file.member) === "unknown"
    );
  });
}

/**
 * A date that looks like a revision still identifies a document when another
 * name has it as an identifier, or when each date has its own versions or final.
 */
export function restoreIdentifyingDates(files: IdentifiedFile[]): void {
  const datedFiles = files.filter(({ revisionDate }) => revisionDate !== null);
  if (datedFiles.length === 0) return;
  const keys = new Set(files.map(({ identity }) => getDocumentKey(identity)));
  for (const group of groupByDocument(datedFiles)) {
    const isSeries =
      hasVersionsPerDate(group) ||
      hasFinalsPerDate(group) ||
      hasDateAfterFinal(group);
    for (const { identity, revisionDate } of group) {
      const dates =
        identity.dates + (revisionDate ? formatDate(revisionDate) : "");
      if (isSeries || keys.has(getDocumentKey({ ...identity, dates })))
        identity.dates = dates;
    }
  }
}
