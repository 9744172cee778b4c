import type { ReactNode } from "react";
import { EmptyState } from "./EmptyState";
import { IconCircle } from "./IconCircle";

type NoResultsProps = { message: string; children?: ReactNode };

export function NoResults({ message, children }: NoResultsProps): ReactNode {
  return (
    <EmptyState
      illustration={<IconCircle icon="search" tone="primary" size={56} />}
      title="No matches"
      message={message}
    >
      {children}
    </EmptyState>
  );
}
