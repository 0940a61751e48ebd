import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "../../../app/services";
import {
  syncPurchases,
  watchPurchases,
} from "../../../application/billing/watchPurchases";
import { useEntitlementRefresh } from "./useEntitlement";

/** Unlocks Pro for purchases that no screen waits for. Mount it once. */
export function useBillingConnection(): void {
  const services = useServices();
  const refreshEntitlement = useEntitlementRefresh();

  useEffect(() => {
    async function syncEntitlement(): Promise<void> {
      if (await syncPurchases(services)) await refreshEntitlement();
    }

    const unsubscribe = watchPurchases(services, refreshEntitlement);
    // A payment that clears in the background may send no event.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void syncEntitlement();
    });
    void syncEntitlement();

    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [refreshEntitlement, services]);
}
