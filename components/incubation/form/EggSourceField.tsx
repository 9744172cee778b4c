import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { NameField } from "@/components/form/NameField";
import { useTextField } from "@/hooks/useTextField";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import { suggestEggSources, type UsageHistory } from "@/lib/incubation/suggestions";

type EggSourceFieldProps = { history: UsageHistory };

export function EggSourceField({ history }: EggSourceFieldProps): ReactNode {
  const { control } = useFormContext<IncubationFormValues>();
  const field = useTextField(control, "eggSource");
  return <NameField {...field} label="Egg source" placeholder="Optional" suggestions={suggestEggSources(history)} />;
}
