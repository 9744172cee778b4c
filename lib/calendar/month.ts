import dayjs from "dayjs";
import { addDays, getLocalDate, getLocalInstant, type IsoDate } from "@/lib/dates/calendarDate";

const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  return getLocalDate(dayjs(getLocalInstant(date, "12:00")).date(1).add(monthOffset, "month").toDate());
}

export function isSameMonth(firstDate: IsoDate, secondDate: IsoDate): boolean {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/** Returns the whole weeks that cover the month of `date`. `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function getMonthWeeks(date: IsoDate, firstWeekday: number): IsoDate[][] {
  const monthStart = getMonthStart(date);
  const leadingDayCount = (dayjs(monthStart).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + dayjs(monthStart).daysInMonth()) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
