import { useState, type ReactNode } from "react";
import { STEP_STYLES } from "@/components/incubation/stepStyles";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { useToday } from "@/hooks/useToday";
import { getCalendarEvents } from "@/lib/calendar/events";
import { groupBy } from "@/lib/collections/groupBy";
import { countDaysBetween, type IsoDate } from "@/lib/dates/calendarDate";
import { formatLongDate, formatRelativeDate } from "@/lib/dates/formatDate";
import { getStepLabel } from "@/lib/incubation/milestones";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";
import { MonthCard } from "./MonthCard";

type SeasonCalendarProps = { runs: Incubation[] };

/** A month, above the agenda from the selected day on. */
export function SeasonCalendar({ runs }: SeasonCalendarProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<IsoDate>();
  const selectedDate = pickedDate ?? today;
  const eventsByDate = groupBy(getCalendarEvents(runs, today), (event) => event.date);
  const agendaGroups = [...eventsByDate]
    .filter(([date]) => date >= selectedDate)
    .map(([date, items]) => ({ title: formatAgendaDate(date, today), items }));

  return (
    <GroupedList
      header={
        <MonthCard selectedDate={selectedDate} today={today} eventsByDate={eventsByDate} onSelect={setPickedDate} />
      }
      groups={agendaGroups}
      getKey={(event) => event.id}
      renderRow={({ kind, run }) => (
        <Row
          title={getStepLabel(kind, run.method)}
          subtitle={`${run.varietyName} · ${formatRunName(run)}`}
          emphasis="strong"
          leading={<IconCircle {...STEP_STYLES[kind]} />}
          onPress={() => navigation.navigate("IncubationDetail", { incubationId: run.id })}
        />
      )}
      emptyState={
        <Footnote style={tw`py-8 text-center`}>Nothing is due from {formatLongDate(selectedDate, today)} on.</Footnote>
      }
    />
  );
}

function formatAgendaDate(date: IsoDate, today: IsoDate): string {
  return Math.abs(countDaysBetween(today, date)) <= 1 ? formatRelativeDate(date, today) : formatLongDate(date, today);
}
