import type { ReactNode } from "react";
import { IncubationForm } from "@/components/incubation/form/IncubationForm";
import { IncubationContent } from "@/components/incubation/IncubationContent";
import { FreshQueryContent } from "@/components/ui/FreshQueryContent";
import { useUsageHistory } from "@/hooks/useIncubationQueries";
import type { Incubation } from "@/lib/incubation/schema";
import type { ScreenProps } from "@/navigation/routes";

export function IncubationFormScreen({ route }: ScreenProps<"IncubationForm">): ReactNode {
  const { incubationId, template } = route.params;
  const historyQuery = useUsageHistory();

  function renderForm(incubation?: Incubation): ReactNode {
    return (
      <FreshQueryContent query={historyQuery}>
        {(history) => <IncubationForm incubation={incubation} template={template} history={history} />}
      </FreshQueryContent>
    );
  }

  return incubationId ? <IncubationContent incubationId={incubationId}>{renderForm}</IncubationContent> : renderForm();
}
