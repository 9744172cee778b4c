import dayjs from "dayjs";

/** A calendar date without a time zone, as YYYY-MM-DD. String order is chronological order. */
export type IsoDate = string;

/** A wall-clock time, as HH:mm. */
export type TimeOfDay = string;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns `date` plus `dayCount` days. An ISO date parses as UTC, where every day has 24 hours. */
export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the days from `startDate` to `endDate`: negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return dayjs(instant).format("YYYY-MM-DD");
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function getLocalTime(instant: Date): TimeOfDay {
  return dayjs(instant).format("HH:mm");
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function getLocalInstant(date: IsoDate, time: TimeOfDay): Date {
  return dayjs(`${date}T${time}`).toDate();
}

/** A comparator for ascending date order. */
export function compareDates(firstDate: IsoDate, secondDate: IsoDate): number {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}
