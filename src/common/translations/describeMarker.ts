import type { TFunction } from "i18next";

/** Translates a canonical English marker, such as "draft". */
export function describeMarker(t: TFunction, marker: string): string {
  return t(`settings.memory.markers.${marker}`, { defaultValue: marker });
}
