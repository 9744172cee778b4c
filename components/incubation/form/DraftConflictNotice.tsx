import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { SharedIncubatorNotice } from "@/components/incubation/SharedIncubatorNotice";
import { useFormValues } from "@/hooks/useValidatedForm";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { applyFormValues } from "@/lib/incubation/formResult";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import type { RunFields } from "@/lib/incubation/newIncubation";

type DraftConflictNoticeProps = { run: RunFields; today: IsoDate };

/** The shared-incubator notice for the form's unsaved values. It alone renders on every keystroke. */
export function DraftConflictNotice({ run, today }: DraftConflictNoticeProps): ReactNode {
  const values = useFormValues(useFormContext<IncubationFormValues>().control);
  return <SharedIncubatorNotice incubation={applyFormValues(run, values)} today={today} />;
}
