import type { Timestamp } from "./project";

export interface Entitlement {
  proOwned: boolean;
  transactionId: string | null;
  verifiedAt: Timestamp | null;
}
