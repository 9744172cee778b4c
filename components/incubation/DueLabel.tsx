import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatRelativeDate } from "@/lib/dates/formatDate";
import type { Step } from "@/lib/incubation/milestones";
import { STEP_STYLES } from "./stepStyles";

type DueLabelProps = { step: Step; today: IsoDate };

export function DueLabel({ step, today }: DueLabelProps): ReactNode {
  if (step.date === today) return <Badge label="Today" tone={STEP_STYLES[step.kind].tone} />;
  return (
    <Text variant="secondary" color="textSecondary">
      {step.date < today ? "Done" : formatRelativeDate(step.date, today)}
    </Text>
  );
}
