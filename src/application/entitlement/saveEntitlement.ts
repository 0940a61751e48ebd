import type { Entitlement } from "../../domain/model/entitlement";
import type { Ports } from "../ports";
import { ENTITLEMENT_KEY } from "./storageKeys";

/** The only writer of the Entitlement. Nothing in the app revokes it. */
export async function saveEntitlement(
  ports: Ports,
  transactionId: string,
): Promise<void> {
  const entitlement: Entitlement = {
    proOwned: true,
    transactionId,
    verifiedAt: ports.getCurrentTime(),
  };
  await ports.secureStorage.setItem(
    ENTITLEMENT_KEY,
    JSON.stringify(entitlement),
  );
}
