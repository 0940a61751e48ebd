import type { Timestamp } from "./project";

export interface MemoryWeight {
  marker: string;
  /** An integer from -20 to 20. */
  weight: number;
  updatedAt: Timestamp;
}

/** Empty while decision memory is off. */
export type WeightsByMarker = ReadonlyMap<string, number>;
