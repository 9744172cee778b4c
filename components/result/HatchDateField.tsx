import type { ReactNode } from "react";
import { DateTimeField } from "@/components/form/DateTimeField";
import { ActionRow } from "@/components/ui/ActionRow";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { getHatchDate, type Schedule } from "@/lib/incubation/milestones";

type HatchDateFieldProps = {
  schedule: Schedule;
  today: IsoDate;
  value: IsoDate | null;
  error?: string;
  onChange: (date: IsoDate | null) => void;
};

/** The optional date on which the eggs really hatched. */
export function HatchDateField({ schedule, today, value, error, onChange }: HatchDateFieldProps): ReactNode {
  const expectedDate = getHatchDate(schedule);
  if (value === null) {
    return (
      <ActionRow
        icon="add-circle-outline"
        title="Add the day they hatched"
        onPress={() => onChange(expectedDate < today ? expectedDate : today)}
      />
    );
  }

  return (
    <DateTimeField
      mode="date"
      label="Hatched on"
      onRemove={() => onChange(null)}
      value={value}
      error={error}
      onChange={onChange}
    />
  );
}
