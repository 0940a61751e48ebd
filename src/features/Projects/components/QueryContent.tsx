import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { FailureState } from "../../../common/components/FailureState";
import { Skeleton } from "../../../common/components/Skeleton";
import { getErrorCode } from "../../../domain/errors";

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A skeleton while `query` loads, and a retry when it fails. */
export function QueryContent<Data>({
  query,
  children,
}: Props<Data>): ReactNode {
  if (query.isPending) return <Skeleton />;
  if (query.isError) {
    return (
      <FailureState
        errorCode={getErrorCode(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return children(query.data);
}
