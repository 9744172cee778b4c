import type { ReactNode } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { IconCircle } from "./IconCircle";

type ErrorStateProps = { title: string; message: string; onRetry?: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState illustration={<IconCircle icon="alert" tone="warning" size={72} />} title={title} message={message}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
