import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { NameField } from "@/components/form/NameField";
import { NumberField } from "@/components/form/NumberField";
import { Stepper } from "@/components/form/Stepper";
import { MethodIcon } from "@/components/incubation/MethodIcon";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { useIncubatorFields } from "@/hooks/useIncubatorFields";
import { useTextField } from "@/hooks/useTextField";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import type { IncubationMethod } from "@/lib/incubation/schema";
import { suggestIncubatorNames, type UsageHistory } from "@/lib/incubation/suggestions";

const METHOD_SEGMENTS: Segment<IncubationMethod>[] = [
  { value: "incubator", label: "Incubator", renderIcon: (color) => <MethodIcon method="incubator" color={color} /> },
  { value: "broody", label: "Broody bird", renderIcon: (color) => <MethodIcon method="broody" color={color} /> },
];

type RunFieldGroupProps = { history: UsageHistory };

export function RunFieldGroup({ history }: RunFieldGroupProps): ReactNode {
  const { control } = useFormContext<IncubationFormValues>();
  const method = useWatch({ control, name: "method" });
  const nameField = useTextField(control, "incubatorName");
  const runNumberField = useTextField(control, "runNumber");
  const eggsSetField = useTextField(control, "eggsSet");
  const { changeMethod, changeName } = useIncubatorFields(history);

  return (
    <>
      <SegmentedControl label="Method" segments={METHOD_SEGMENTS} value={method} onChange={changeMethod} />
      <RowGroup>
        <NameField
          {...nameField}
          label={method === "broody" ? "Bird's name" : "Incubator name"}
          placeholder={method === "broody" ? "Optional" : "Required"}
          suggestions={suggestIncubatorNames(history, method)}
          onChangeText={changeName}
        />
        <NumberField label="Run number" {...runNumberField} />
        <Stepper label="Eggs set" {...eggsSetField} />
      </RowGroup>
    </>
  );
}
