import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { startApp } from "../../../application/startApp";

/** Runs `startApp` once per launch, and holds its recovery report. */
export function useStartupQuery(): UseQueryResult<
  Awaited<ReturnType<typeof startApp>>
> {
  const services = useServices();
  return useQuery({
    queryKey: queryKeys.startup,
    queryFn: () => startApp(services),
    gcTime: Infinity,
  });
}
