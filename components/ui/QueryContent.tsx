import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

export type QueryContentProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Renders the loading or error state of a database query, or `children` with its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isError) {
    return (
      <ErrorState
        title="Couldn't read your records"
        message="Nothing has been changed. Try again, or restart Pipwell."
        onRetry={query.refetch}
      />
    );
  }
  return children(query.data);
}
