import ICAL from "ical.js";
import { addDays, getLocalDate } from "@/lib/dates/calendarDate";
import { getStepLabel } from "@/lib/incubation/milestones";
import { formatRunReference } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { getStepInstruction } from "@/lib/incubation/stepInstructions";
import { getCalendarEvents, type CalendarEvent } from "./events";

/** Returns an iCalendar file with one all-day event for each calendar event of `runs`. */
export function formatICalendar(runs: Incubation[], now: Date): string {
  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Pipwell//Incubation calendar//EN");
  for (const event of getCalendarEvents(runs, getLocalDate(now)))
    calendar.addSubcomponent(createEventComponent(event, now));
  return `${calendar.toString()}\r\n`;
}

function createEventComponent({ id, kind, date, run }: CalendarEvent, now: Date): ICAL.Component {
  const component = new ICAL.Component("vevent");
  const properties = {
    uid: `${id}@pipwell`,
    // A calendar replaces an event with the same uid only when the sequence has grown.
    sequence: Math.max(0, Math.floor((Date.parse(run.updatedAt) - Date.parse(run.createdAt)) / 1000)),
    dtstamp: ICAL.Time.fromJSDate(now, true),
    dtstart: ICAL.Time.fromDateString(date),
    dtend: ICAL.Time.fromDateString(addDays(date, 1)),
    summary: normalizeLineBreaks(`${getStepLabel(kind, run.method)}: ${run.varietyName} (${formatRunReference(run)})`),
    description: normalizeLineBreaks(`${formatRunReference(run)}: ${getStepInstruction(run, kind)}`),
    transp: "TRANSPARENT",
  };
  for (const [name, value] of Object.entries(properties)) component.addPropertyWithValue(name, value);
  return component;
}

/** ical.js escapes line feeds, but writes a carriage return as it is, which would end the property. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}
