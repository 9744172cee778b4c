import { useEffect, useState, type ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { DateTimeField } from "@/components/form/DateTimeField";
import { SwitchField } from "@/components/form/SwitchField";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatDate, formatRelativeDate } from "@/lib/dates/formatDate";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import { DAY_LIMITS, parseIntegerInRange } from "@/lib/incubation/limits";
import { getHatchDate, getSetDateForHatch } from "@/lib/incubation/milestones";

type DateFieldGroupProps = {
  today: IsoDate;
  /** Whether picking a hatch date may move the set date: true until the run has started. */
  canPlanBackward: boolean;
};

export function DateFieldGroup({ today, canPlanBackward }: DateFieldGroupProps): ReactNode {
  const { control, setValue } = useFormContext<IncubationFormValues>();
  const { field: setDateField, fieldState } = useController({ control, name: "setDate" });
  const { field: reminderField } = useController({ control, name: "hasSetReminder" });
  const periodDays = parseIntegerInRange(useWatch({ control, name: "periodDays" }), DAY_LIMITS);
  const [plannedHatchDate, setPlannedHatchDate] = useState<IsoDate | null>(null);
  const setDate = setDateField.value;

  // A picked hatch date holds when the bird or the period changes, until the keeper picks a set date.
  useEffect(() => {
    if (plannedHatchDate === null || periodDays === null) return;
    setValue("setDate", getSetDateForHatch(plannedHatchDate, periodDays), { shouldDirty: true });
  }, [plannedHatchDate, periodDays, setValue]);

  function handleSetDateChange(date: IsoDate): void {
    setPlannedHatchDate(null);
    setDateField.onChange(date);
  }

  function renderHatchDate(period: number): ReactNode {
    const hatchDate = getHatchDate({ setDate, periodDays: period });
    if (!canPlanBackward) {
      return (
        <Row
          title="Hatch date"
          subtitle="Follows the hatch day below"
          trailing={<Text color="textSecondary">{formatDate(hatchDate, today)}</Text>}
        />
      );
    }

    const isPlannedInPast = plannedHatchDate !== null && setDate < today;
    return (
      <DateTimeField
        mode="date"
        label="Hatch date"
        description="Pick one to plan backward"
        value={hatchDate}
        warning={
          isPlannedInPast
            ? `To hatch then, the eggs had to be set ${formatRelativeDate(setDate, today).toLowerCase()}.`
            : undefined
        }
        onChange={setPlannedHatchDate}
      />
    );
  }

  return (
    <RowGroup>
      <DateTimeField
        mode="date"
        label="Set date"
        description="Counts as day 0"
        value={setDate}
        error={fieldState.error?.message}
        onChange={handleSetDateChange}
      />
      {periodDays !== null && renderHatchDate(periodDays)}
      {setDate > today && (
        <SwitchField
          label="Remind me to set the eggs"
          description={formatDate(setDate, today)}
          value={reminderField.value}
          onChange={reminderField.onChange}
        />
      )}
    </RowGroup>
  );
}
