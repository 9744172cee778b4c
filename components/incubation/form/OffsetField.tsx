import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { NumberField } from "@/components/form/NumberField";
import { STEP_STYLES } from "@/components/incubation/stepStyles";
import { IconCircle } from "@/components/ui/IconCircle";
import { useTextField } from "@/hooks/useTextField";
import { addDays, type IsoDate } from "@/lib/dates/calendarDate";
import { formatDate } from "@/lib/dates/formatDate";
import { getLockdownHint } from "@/lib/incubation/formResult";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import { DAY_LIMITS, parseIntegerInRange } from "@/lib/incubation/limits";
import { getStepLabel, OFFSET_FIELD_BY_KIND, type MilestoneKind } from "@/lib/incubation/milestones";

type OffsetFieldProps = { kind: MilestoneKind; today: IsoDate };

export function OffsetField({ kind, today }: OffsetFieldProps): ReactNode {
  const { control } = useFormContext<IncubationFormValues>();
  const [method, setDate] = useWatch({ control, name: ["method", "setDate"] });
  const warning = useWatch({
    control,
    compute: (values) => (kind === "stopRotation" ? getLockdownHint(values) : undefined),
  });
  const field = useTextField(control, OFFSET_FIELD_BY_KIND[kind]);
  const day = parseIntegerInRange(field.value, DAY_LIMITS);

  return (
    <NumberField
      {...field}
      label={getStepLabel(kind, method)}
      description={day === null ? "—" : formatDate(addDays(setDate, day), today)}
      leading={<IconCircle {...STEP_STYLES[kind]} />}
      prefix="Day"
      warning={warning}
    />
  );
}
