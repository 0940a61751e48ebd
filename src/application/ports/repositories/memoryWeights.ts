import type { MemoryWeight } from "../../../domain/model/memory";

export interface MemoryWeightRepository {
  listAll(): Promise<MemoryWeight[]>;
  saveAll(weights: readonly MemoryWeight[]): Promise<void>;
  removeAll(markers: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}
