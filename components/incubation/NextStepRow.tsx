import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { IconCircle } from "@/components/ui/IconCircle";
import { Text } from "@/components/ui/Text";
import { useReminderState } from "@/contexts/ReminderContext";
import { addDays, type IsoDate } from "@/lib/dates/calendarDate";
import { formatDate, formatRelativeDate } from "@/lib/dates/formatDate";
import { getCurrentStep, getStepLabel } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";
import { useTheme } from "@/theme/ThemeProvider";
import { DueLabel } from "./DueLabel";
import { STEP_STYLES } from "./stepStyles";

type NextStepRowProps = { incubation: Incubation; today: IsoDate };

export function NextStepRow({ incubation, today }: NextStepRowProps): ReactNode {
  const { tw } = useTheme();
  const { areRemindersOff } = useReminderState();
  const step = getCurrentStep(incubation, today);

  function renderStatus(): ReactNode {
    if (incubation.eggsHatched) return <Badge label={`${incubation.eggsHatched} hatched`} tone="primary" />;
    if (step.date < today) return <Badge label="Late" tone="warning" icon="hourglass" />;
    if (areRemindersOff && step.date <= addDays(today, 1)) {
      return (
        <Badge
          label={`Due ${formatRelativeDate(step.date, today).toLowerCase()}`}
          tone="warning"
          icon="notifications-off"
        />
      );
    }
    return <DueLabel step={step} today={today} />;
  }

  return (
    <View style={tw`flex-row items-center gap-2`}>
      <IconCircle {...STEP_STYLES[step.kind]} size={28} isFilled={step.date === today} />
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-1.5`}>
        <Text variant="secondary" font="semibold">
          {getStepLabel(step.kind, incubation.method)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatDate(step.date, today)}
        </Text>
      </View>
      {renderStatus()}
    </View>
  );
}
