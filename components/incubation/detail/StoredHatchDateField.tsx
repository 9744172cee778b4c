import { useState, type ReactNode } from "react";
import { HatchDateField } from "@/components/result/HatchDateField";
import { useEditRecords } from "@/hooks/useIncubationMutations";
import type { IsoDate } from "@/lib/dates/calendarDate";
import type { Incubation } from "@/lib/incubation/schema";
import { findEventDateError } from "@/lib/log/edits";

type StoredHatchDateFieldProps = { incubation: Incubation; today: IsoDate };

/** Saves a valid actual hatch date at once. An invalid one stays on screen, unsaved, with its error. */
export function StoredHatchDateField({ incubation, today }: StoredHatchDateFieldProps): ReactNode {
  const { mutate: editRecords } = useEditRecords(incubation.id);
  const [rejection, setRejection] = useState<{ date: IsoDate; error: string } | null>(null);

  function handleChange(date: IsoDate | null): void {
    const error = date && findEventDateError(incubation, date, today);
    if (error) return setRejection({ date, error });
    setRejection(null);
    editRecords((stored) => ({ ...stored, actualHatchDate: date }));
  }

  return (
    <HatchDateField
      schedule={incubation}
      today={today}
      value={rejection?.date ?? incubation.actualHatchDate}
      error={rejection?.error}
      onChange={handleChange}
    />
  );
}
