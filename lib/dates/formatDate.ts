import { countDaysBetween, type IsoDate, type TimeOfDay } from "./calendarDate";

const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Returns a cached formatter for the device's locale. It uses UTC, so the device's zone cannot shift a date. */
function getFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify(options);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats the fields of `date` that `options` selects, in the device's locale. */
export function formatDateFields(date: IsoDate, options: Intl.DateTimeFormatOptions): string {
  return getFormatter(options).format(new Date(`${date}T12:00:00Z`));
}

function getYearOption(date: IsoDate, today: IsoDate): Intl.DateTimeFormatOptions {
  return date.slice(0, 4) === today.slice(0, 4) ? {} : { year: "numeric" };
}

/** Returns "Wed, Mar 19", with the year when it differs from that of `today`. */
export function formatDate(date: IsoDate, today: IsoDate): string {
  return formatDateFields(date, { weekday: "short", month: "short", day: "numeric", ...getYearOption(date, today) });
}

/** Returns "Wednesday, March 19", with the year when it differs from that of `today`. */
export function formatLongDate(date: IsoDate, today: IsoDate): string {
  return formatDateFields(date, { weekday: "long", month: "long", day: "numeric", ...getYearOption(date, today) });
}

/** Returns "Mar 19", with the year when it differs from that of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatDateFields(date, { month: "short", day: "numeric", ...getYearOption(date, today) });
}

/** Returns "Today", "Tomorrow", "In 3 days", "Yesterday" or "3 days ago". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Tomorrow";
  if (dayCount === -1) return "Yesterday";
  return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}

/** Returns "8:00 AM" or "08:00", as the device's locale writes it. */
export function formatTime(time: TimeOfDay): string {
  return getFormatter({ hour: "numeric", minute: "2-digit" }).format(new Date(`2000-01-01T${time}:00Z`));
}
