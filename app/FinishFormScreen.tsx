import type { ReactNode } from "react";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import { FinishForm } from "@/components/result/FinishForm";
import type { ScreenProps } from "@/navigation/routes";

export function FinishFormScreen({ route: { params } }: ScreenProps<"FinishForm">): ReactNode {
  return (
    <IncubationContent incubationId={params.incubationId}>
      {(incubation) => <FinishForm incubation={incubation} />}
    </IncubationContent>
  );
}
