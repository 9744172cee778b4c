import type { ReactNode } from "react";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import { AddEntryButtons } from "@/components/log/AddEntryButtons";
import { LogEntryRow } from "@/components/log/LogEntryRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconCircle } from "@/components/ui/IconCircle";
import { useToday } from "@/hooks/useToday";
import { formatRunName } from "@/lib/incubation/runName";
import type { ScreenProps } from "@/navigation/routes";

export function LogScreen({ route }: ScreenProps<"Log">): ReactNode {
  const today = useToday();

  return (
    <IncubationContent incubationId={route.params.incubationId}>
      {(incubation) => (
        <GroupedList
          header={<AddEntryButtons incubation={incubation} />}
          groups={[{ title: formatRunName(incubation), items: [...incubation.log].reverse() }]}
          getKey={(entry) => entry.id}
          renderRow={(entry) => <LogEntryRow incubation={incubation} entry={entry} today={today} />}
          emptyState={
            <EmptyState
              illustration={<IconCircle icon="create" tone="primary" size={72} />}
              title="Nothing logged"
              message="Add a candling, a weight or a note above."
            />
          }
        />
      )}
    </IncubationContent>
  );
}
