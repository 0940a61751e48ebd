import type { WeightsByMarker } from "../../domain/model/memory";
import { isMemoryActive } from "../entitlement/gates";
import type { Ports } from "../ports";

/**
 * Empty, with no table read, while memory is off. It queries the database, so
 * call it outside a transaction.
 */
export async function getActiveWeights(ports: Ports): Promise<WeightsByMarker> {
  if (!(await isMemoryActive(ports))) return new Map();
  const weights = await ports.database.memoryWeights.listAll();
  return new Map(weights.map(({ marker, weight }) => [marker, weight]));
}
