import type { ReactNode } from "react";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import { NoteForm } from "@/components/log/NoteForm";
import type { ScreenProps } from "@/navigation/routes";

export function NoteFormScreen({ route: { params } }: ScreenProps<"NoteForm">): ReactNode {
  return (
    <IncubationContent incubationId={params.incubationId}>
      {(incubation) => <NoteForm incubation={incubation} entry={params.entry} />}
    </IncubationContent>
  );
}
