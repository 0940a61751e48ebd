import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { getEntitlement } from "../../../application/entitlement/getEntitlement";

export function useEntitlement(): { isPro: boolean } {
  const services = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: () => getEntitlement(services),
  });
  return { isPro: data?.proOwned ?? false };
}

/** Returns a function that reloads the Entitlement for every screen. */
export function useEntitlementRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: queryKeys.entitlement }),
    [queryClient],
  );
}
