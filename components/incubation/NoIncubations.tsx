import type { ReactNode } from "react";
import { ClutchIllustration } from "@/components/egg/ClutchIllustration";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useRestoreBackup } from "@/hooks/useRestoreBackup";

type NoIncubationsProps = { onStart: () => void };

export function NoIncubations({ onStart }: NoIncubationsProps): ReactNode {
  const { startRestore, isRestoring } = useRestoreBackup();

  return (
    <EmptyState
      illustration={<ClutchIllustration />}
      title="No incubations yet"
      message="Pick a bird and get its temperatures, dates and reminders through to hatch day."
    >
      <Button icon="add" label="Start one" onPress={onStart} />
      <Button variant="plain" label="Restore from a backup" isBusy={isRestoring} onPress={startRestore} />
    </EmptyState>
  );
}
