import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { useActiveIncubations } from "@/hooks/useIncubationQueries";
import type { IsoDate } from "@/lib/dates/calendarDate";
import type { Incubation } from "@/lib/incubation/schema";
import { describeLockdownConflict, findLockdownConflicts } from "@/lib/incubation/sharedIncubator";
import { formatCount } from "@/lib/text/formatCount";

const MAX_DESCRIBED_CONFLICT_COUNT = 2;

type SharedIncubatorNoticeProps = { incubation: Incubation; today: IsoDate };

export function SharedIncubatorNotice({ incubation, today }: SharedIncubatorNoticeProps): ReactNode {
  const { data: activeRuns = [] } = useActiveIncubations();
  const conflicts = findLockdownConflicts(incubation, activeRuns, today);
  if (conflicts.length === 0) return null;

  const describedConflicts = conflicts.length <= MAX_DESCRIBED_CONFLICT_COUNT ? conflicts : conflicts.slice(0, 1);
  const sentences = describedConflicts.map((conflict) => describeLockdownConflict(conflict, today));
  const otherCount = conflicts.length - sentences.length;
  if (otherCount > 0) sentences.push(`${formatCount(otherCount, "more run overlaps", "more runs overlap")} too.`);
  sentences.push("Move eggs to a separate hatcher for their lockdown if you can.");

  return <Notice icon="layers" tone="warning" title="Shared incubator" message={sentences.join(" ")} />;
}
