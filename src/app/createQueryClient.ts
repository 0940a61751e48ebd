import { MutationCache, QueryClient } from "@tanstack/react-query";
import { type ErrorCode, getErrorCode } from "../domain/errors";

/**
 * `onMutationError` receives the failure of every mutation that has no
 * `onError` of its own, so that no failed save goes unreported.
 */
export function createQueryClient(
  onMutationError: (errorCode: ErrorCode) => void,
): QueryClient {
  const mutationCache: MutationCache = new MutationCache({
    onError(error, _variables, _context, mutation) {
      const errorCode = getErrorCode(error);
      if (mutation.options.onError || errorCode === "cancelled") return;
      onMutationError(errorCode);
    },
    // A finite gcTime would poll for as long as a mutation is pending.
    onSettled: (_data, _error, _variables, _context, mutation) =>
      mutationCache.remove(mutation),
  });
  return new QueryClient({
    defaultOptions: {
      // All data is local: it changes only through the app, and needs no
      // network. Comparing 20,000 rows for structural sharing is too slow.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
      mutations: { networkMode: "always", gcTime: Infinity },
    },
    mutationCache,
  });
}
