import { useMutation, useQuery } from "@tanstack/react-query";
import noop from "lodash/noop";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { buyProduct } from "../../../application/billing/buyProduct";
import { getProduct } from "../../../application/billing/getProduct";
import { restorePurchases } from "../../../application/billing/restorePurchases";
import { type ErrorCode, getErrorCode } from "../../../domain/errors";
import { useEntitlementRefresh } from "./useEntitlement";

type StoreRequest = "buy" | "restore";

export type StoreNotice =
  | { kind: "pending" | "nothingToRestore" }
  | { kind: "error"; errorCode: ErrorCode };

export interface PurchaseFlow {
  /** Null while it loads, and when the store gave none. */
  displayPrice: string | null;
  isLoadingPrice: boolean;
  activeRequest: StoreRequest | null;
  notice: StoreNotice | null;
  reloadPrice(): void;
  sendRequest(request: StoreRequest): void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const services = useServices();
  const refreshEntitlement = useEntitlementRefresh();
  const product = useQuery({
    queryKey: queryKeys.product,
    queryFn: () => getProduct(services),
  });
  const storeRequest = useMutation({
    mutationFn: async (request: StoreRequest) =>
      request === "buy" ? buyProduct(services) : restorePurchases(services),
    onSuccess: refreshEntitlement,
    // The screen shows `notice` in place of the default snackbar.
    onError: noop,
  });

  function getNotice(): StoreNotice | null {
    const { data: outcome, isPending } = storeRequest;
    if (outcome === "pending" || outcome === "nothingToRestore") {
      return { kind: outcome };
    }
    const error = storeRequest.error ?? product.error;
    if (isPending || error === null) return null;
    const errorCode = getErrorCode(error);
    return errorCode === "cancelled" ? null : { kind: "error", errorCode };
  }

  return {
    displayPrice: product.data?.displayPrice ?? null,
    isLoadingPrice: product.isPending,
    activeRequest: storeRequest.isPending ? storeRequest.variables : null,
    notice: getNotice(),
    reloadPrice() {
      storeRequest.reset();
      void product.refetch();
    },
    sendRequest: storeRequest.mutate,
  };
}
