import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { DateTimeField } from "@/components/form/DateTimeField";
import { RowGroup } from "@/components/ui/RowGroup";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { getDayNumber } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";

type EntryDateFieldProps = { incubation: Incubation };

export function EntryDateField({ incubation }: EntryDateFieldProps): ReactNode {
  const { field, fieldState } = useController<{ date: IsoDate }>({ name: "date" });
  const dayNumber = getDayNumber(incubation, field.value);

  return (
    <RowGroup>
      <DateTimeField
        mode="date"
        label="Date"
        description={dayNumber >= 0 ? `Day ${dayNumber}` : undefined}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
