import { z } from "zod";
import type { Entitlement } from "../../domain/model/entitlement";
import type { Ports } from "../ports";
import { readStoredJson } from "../settings/readStoredJson";
import { ENTITLEMENT_KEY } from "./storageKeys";

const NO_ENTITLEMENT: Entitlement = {
  proOwned: false,
  transactionId: null,
  verifiedAt: null,
};

const entitlementSchema = z
  .object({
    proOwned: z.boolean(),
    transactionId: z.string().nullable(),
    verifiedAt: z.number().nullable(),
  })
  .catch(NO_ENTITLEMENT);

/** Reads secure storage only, so it works offline. */
export async function getEntitlement(ports: Ports): Promise<Entitlement> {
  const storedValue = await readStoredJson(
    ports.secureStorage,
    ENTITLEMENT_KEY,
  );
  return entitlementSchema.parse(storedValue);
}
