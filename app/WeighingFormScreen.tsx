import type { ReactNode } from "react";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import { WeighingForm } from "@/components/log/WeighingForm";
import type { ScreenProps } from "@/navigation/routes";

export function WeighingFormScreen({ route: { params } }: ScreenProps<"WeighingForm">): ReactNode {
  return (
    <IncubationContent incubationId={params.incubationId}>
      {(incubation) => <WeighingForm incubation={incubation} entry={params.entry} />}
    </IncubationContent>
  );
}
