import { useState, type ReactNode } from "react";
import { Stepper } from "@/components/form/Stepper";
import { RowGroup } from "@/components/ui/RowGroup";
import { useEggCounts } from "@/hooks/useEggCounts";
import type { Incubation } from "@/lib/incubation/schema";

type EggsSetPromptProps = { incubation: Incubation };

/** In a form that depends on the number of eggs set, asks for that number if it was missing when the form opened. */
export function EggsSetPrompt({ incubation }: EggsSetPromptProps): ReactNode {
  const [isNeeded] = useState(incubation.eggsSet === 0);
  const fieldProps = useEggCounts(incubation)("eggsSet");
  if (!isNeeded) return null;

  // Every keystroke is saved, so that the form validates against it even while this field has focus.
  return (
    <RowGroup>
      <Stepper
        label="Eggs set"
        description="How many did you start with?"
        {...fieldProps}
        onChangeText={fieldProps.onStep}
      />
    </RowGroup>
  );
}
