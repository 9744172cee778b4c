import { useIsMutating } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { queryKeys } from "@/hooks/queryClient";
import { LoadingState } from "./LoadingState";
import { QueryContent, type QueryContentProps } from "./QueryContent";

/**
 * Like QueryContent, for a query with `refetchOnMount: "always"`. The first render waits for that refetch, and for any
 * write that the previous screen started as it lost focus, because a form reads its initial values only once.
 */
export function FreshQueryContent<Data>(props: QueryContentProps<Data>): ReactNode {
  const pendingWriteCount = useIsMutating({ mutationKey: queryKeys.incubations });
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && props.query.isFetchedAfterMount && !props.query.isFetching && pendingWriteCount === 0)
    setHasSettled(true);

  return hasSettled ? <QueryContent {...props} /> : <LoadingState />;
}
