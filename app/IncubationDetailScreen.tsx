import type { ReactNode } from "react";
import { IncubationDetail } from "@/components/incubation/detail/IncubationDetail";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import type { ScreenProps } from "@/navigation/routes";

export function IncubationDetailScreen({ route }: ScreenProps<"IncubationDetail">): ReactNode {
  const { incubationId } = route.params;
  // Pressing a reminder changes the parameter of an open screen; the key discards the previous run's state.
  return (
    <IncubationContent key={incubationId} incubationId={incubationId}>
      {(incubation) => <IncubationDetail incubation={incubation} />}
    </IncubationContent>
  );
}
