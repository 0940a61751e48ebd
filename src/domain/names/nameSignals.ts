import union from "lodash/union";
import type { Segment, Version } from "./segment";
import type { Marker } from "./vocabulary/markers";

/** What a name says about its file's place among other versions. */
export interface NameSignals {
  /** Includes qualifiers, which earn the same points. */
  markers: Marker[];
  /** An explicit version, such as "v2" or "rev B". */
  version: Version | null;
  /** "_3" or "(3)", which is the version only where no name has an explicit one. */
  number: Version | null;
}

function parseParts(text: string): number[] {
  return text.replace("r", "").split(" ").map(Number);
}

export function getNameSignals(segments: Segment[]): NameSignals {
  const markers: Marker[] = [];
  let version: Version | null = null;
  let numberParts: number[] = [];
  for (const segment of segments) {
    if (segment.kind === "marker" || segment.kind === "qualifier") {
      if (!markers.includes(segment.marker)) markers.push(segment.marker);
    } else if (segment.kind === "version") {
      version = segment.version;
    } else if (
      segment.kind === "trailingNumber" ||
      segment.kind === "counter"
    ) {
      numberParts = numberParts.concat(parseParts(segment.text));
    }
  }
  const number =
    numberParts.length > 0
      ? { parts: numberParts, label: numberParts.join(".") }
      : null;
  return { markers, version, number };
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
