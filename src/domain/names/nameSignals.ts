import union from "lodash/union";
import type { Segment, Version } from "./segment";
import type { Marker } from "./vocabulary/markers";

/** What a name says about its file's place among other versions. */
export interface NameSignals {
  /** Includes qualifiers, which earn the same points. */
  markers: Marker[];
  /** An explicit version, such as "v2" or "rev B". */
  version: Version | null;
  /**
   * "_3" or "(3)", which is the version only where no name has an explicit one.
   */
  number: Version | null;
}

function getTrailingNumber(segments: Segment[]): Version | null {
  const numbers = segments.filter(
    ({ kind }) => kind === "trailingNumber" || kind === "counter",
  );
  if (numbers.length === 0) return null;
  const parts = numbers
    .map(({ text }) => text.replace("r", ""))
    .join(" ")
    .split(" ");
  return { parts: parts.map(Number), label: parts.join(".") };
}

export function getNameSignals(segments: Segment[]): NameSignals {
  const signals: NameSignals = { markers: [], version: null, number: null };
  segments.forEach((segment) => {
    switch (segment.kind) {
      case "marker":
      case "qualifier":
        if (!signals.markers.includes(segment.marker))
          signals.markers.push(segment.marker);
        break;
      case "version":
        signals.version = segment.version;
        break;
      case "trailingNumber":
      case "counter":
        signals.number ??= getTrailingNumber(segments);
    }
  });
  return signals;
}

/** Combines two sets of signals. The version and number of `inner` win. */
export function mergeSignals(
  outer: NameSignals,
  inner: NameSignals,
): NameSignals {
  return {
    markers: union(inner.markers, outer.markers),
    version: inner.version ?? outer.version,
    number: inner.number ?? outer.number,
  };
}
