import { COMMONLY_HATCHED_IDS } from "@/lib/catalog/sections";
import { addDays, type IsoDate } from "@/lib/dates/calendarDate";
import type { Incubation } from "@/lib/incubation/schema";
import { buildArchivedIncubation, buildCandling, buildIncubation, buildNote } from "./factories";

const EGG_SOURCES = ["Own flock", "Shipped", ""];

function getVaryingFields(index: number): Partial<Incubation> {
  return {
    varietyId: COMMONLY_HATCHED_IDS[index % COMMONLY_HATCHED_IDS.length],
    incubatorName: `Cabinet ${(index % 7) + 1}`,
    runNumber: index + 1,
    eggSource: EGG_SOURCES[index % EGG_SOURCES.length],
    eggsSet: 24,
  };
}

/** Returns `runCount` active runs, set during the 15 days up to `today`. Every third has turning reminders. */
export function generateActiveRuns(runCount: number, today: IsoDate): Incubation[] {
  return Array.from({ length: runCount }, (_, index) =>
    buildIncubation({
      ...getVaryingFields(index),
      setDate: addDays(today, -((index * 4) % 15)),
      turningTimes: index % 3 === 0 ? ["07:00", "14:00", "21:00"] : [],
    }),
  );
}

/** Returns `runCount` archived runs, each with a log, set at a rate of two a day. */
export function generateArchivedRuns(runCount: number, today: IsoDate): Incubation[] {
  return Array.from({ length: runCount }, (_, index) => {
    const setDate = addDays(today, -60 - Math.floor((runCount - index) / 2));
    const log = [
      buildNote(setDate, "Rested for a day before setting."),
      buildCandling(addDays(setDate, 7), index % 4, index % 3),
    ];
    return buildArchivedIncubation({ ...getVaryingFields(index), setDate, log, eggsHatched: 9 + ((index * 7) % 11) });
  });
}
