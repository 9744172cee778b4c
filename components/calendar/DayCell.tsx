import type { ReactNode } from "react";
import { View } from "react-native";
import { STEP_STYLES } from "@/components/incubation/stepStyles";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { CalendarEvent } from "@/lib/calendar/events";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatLongDate } from "@/lib/dates/formatDate";
import { formatCount } from "@/lib/text/formatCount";
import { useTheme } from "@/theme/ThemeProvider";
import { COMPACT_MAX_FONT_SCALE } from "@/theme/typography";

const MAX_DOT_COUNT = 4;

type DayCellProps = {
  date: IsoDate;
  today: IsoDate;
  isSelected: boolean;
  events?: CalendarEvent[];
  onSelect: (date: IsoDate) => void;
};

export function DayCell({ date, today, isSelected, events = [], onSelect }: DayCellProps): ReactNode {
  const { tw } = useTheme();
  const unselectedColor = date < today ? "textSecondary" : "text";

  return (
    <Touchable
      aria-label={`${date === today ? "Today, " : ""}${formatLongDate(date, today)}, ${formatCount(events.length, "milestone")}`}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={tw`min-w-0 flex-1 items-center gap-0.5`}
    >
      <View
        style={tw.style(
          "h-8 w-8 items-center justify-center rounded-2xl",
          isSelected ? "bg-text" : "bg-surface",
          date === today && "border border-text",
        )}
      >
        <Text
          font={date < today ? "regular" : "semibold"}
          color={isSelected ? "background" : unselectedColor}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View style={tw`flex-row gap-0.5`}>
        {events.slice(0, MAX_DOT_COUNT).map(({ id, kind }) => (
          <View key={id} style={tw.style("h-1.5 w-1.5 rounded-full", `bg-${STEP_STYLES[kind].tone}`)} />
        ))}
      </View>
    </Touchable>
  );
}
