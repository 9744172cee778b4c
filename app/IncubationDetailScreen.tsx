import type { ReactNode } from "react";
import { IncubationDetail } from "@/components/incubation/detail/IncubationDetail";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import type { ScreenProps } from "@/navigation/routes";

export function IncubationDetailScreen({ route }: ScreenProps<"IncubationDetail">): ReactNode {
  const { incubationId } = route.params;
  return (
    <IncubationContent incubationId={incubationId}>
      {(incubation) => <IncubationDetail incubation={incubation} />}
    </IncubationContent>
  );
}
