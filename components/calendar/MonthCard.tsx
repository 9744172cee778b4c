import { useCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RoundButton } from "@/components/ui/RoundButton";
import { Text } from "@/components/ui/Text";
import type { CalendarEvent } from "@/lib/calendar/events";
import { getMonthStart, getMonthWeeks, isSameMonth } from "@/lib/calendar/month";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatDateFields } from "@/lib/dates/formatDate";
import { useTheme } from "@/theme/ThemeProvider";
import { DayCell } from "./DayCell";

type MonthCardProps = {
  selectedDate: IsoDate;
  today: IsoDate;
  eventsByDate: Map<IsoDate, CalendarEvent[]>;
  onSelect: (date: IsoDate) => void;
};

/** The month of `selectedDate`, with dots for each day's milestones. */
export function MonthCard({ selectedDate, today, eventsByDate, onSelect }: MonthCardProps): ReactNode {
  const { tw } = useTheme();
  // expo-localization numbers Sunday as 1.
  const firstWeekday = (useCalendars()[0].firstWeekday ?? 1) - 1;
  const weeks = getMonthWeeks(selectedDate, firstWeekday);

  function changeMonth(monthOffset: number): void {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    onSelect(isSameMonth(monthStart, today) ? today : monthStart);
  }

  // The minimum width keeps seven 44-point days on a 320-point screen, by reaching into the screen's margins.
  return (
    <Card style={tw`w-full min-w-[312px] self-center px-0 pt-1 pb-2`}>
      <View style={tw`flex-row items-center pr-1 pl-4`}>
        <Text variant="section" role="heading" style={tw`flex-1`}>
          {formatDateFields(selectedDate, { month: "long", year: "numeric" })}
        </Text>
        {selectedDate !== today && <Button variant="plain" label="Today" onPress={() => onSelect(today)} />}
        <RoundButton icon="chevron-back" color="primary" label="Previous month" onPress={() => changeMonth(-1)} />
        <RoundButton icon="chevron-forward" color="primary" label="Next month" onPress={() => changeMonth(1)} />
      </View>
      <View aria-hidden style={tw`flex-row pb-2`}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="textSecondary" style={tw`flex-1 text-center`}>
            {formatDateFields(date, { weekday: "narrow" })}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={tw`flex-row`}>
          {week.map((date) =>
            isSameMonth(date, selectedDate) ? (
              <DayCell
                key={date}
                date={date}
                today={today}
                isSelected={date === selectedDate}
                events={eventsByDate.get(date)}
                onSelect={onSelect}
              />
            ) : (
              <View key={date} style={tw`flex-1`} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
