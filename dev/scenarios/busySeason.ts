import { addDays, type IsoDate } from "@/lib/dates/calendarDate";
import type { Incubation } from "@/lib/incubation/schema";
import { buildArchivedIncubation, buildCandling, buildIncubation, buildNote } from "./factories";

/** Latest first: variety, incubator, run number, egg source, set, clear, stopped, hatched. */
const PAST_RUNS = [
  ["ameraucana", "Incubator A", 11, "Own flock", 12, 1, 0, 9],
  ["coturnix-quail", "Cabinet", 30, "Own flock", 60, 7, 4, 42],
  ["silkie", "Incubator A", 10, "Local seller", 12, 1, 0, 11],
  ["bourbon-red", "Big Red", 2, "Local seller", 9, 1, 0, 7],
  ["coturnix-quail", "Cabinet", 29, "Own flock", 40, 2, 1, 36],
  ["runner-duck", "Big Red", 1, "Own flock", 12, 2, 1, 8],
  ["marans", "Incubator A", 9, "Own flock", 12, 1, 1, 10],
  ["ameraucana", "Incubator A", 8, "Shipped", 12, 4, 2, 6],
  ["chukar", "Cabinet", 28, "Local seller", 16, 2, 1, 12],
  ["marans", "Incubator A", 7, "Shipped", 15, 3, 2, 9],
] as const;

export function buildBusySeason(today: IsoDate): Incubation[] {
  const maransLog = [
    buildNote(addDays(today, -18), "Collected over five days."),
    buildCandling(addDays(today, -11), 2, 0),
    buildNote(addDays(today, -8), "Power was off for two hours."),
    buildCandling(addDays(today, -4), 0, 1),
  ];
  const archivedRuns = PAST_RUNS.map(
    ([varietyId, incubatorName, runNumber, eggSource, eggsSet, clearCount, stoppedCount, eggsHatched], index) => {
      const setDate = addDays(today, -44 - index * 30);
      const log = [buildCandling(addDays(setDate, 9), clearCount, stoppedCount)];
      const actualHatchDate = index === 0 ? addDays(setDate, 23) : null;
      return buildArchivedIncubation({
        varietyId,
        incubatorName,
        runNumber,
        eggSource,
        setDate,
        eggsSet,
        eggsHatched,
        log,
        actualHatchDate,
      });
    },
  );

  return [
    buildIncubation({
      varietyId: "marans",
      runNumber: 12,
      setDate: addDays(today, -18),
      eggSource: "Own flock",
      log: maransLog,
    }),
    buildIncubation({
      varietyId: "coturnix-quail",
      incubatorName: "Cabinet",
      runNumber: 31,
      setDate: addDays(today, -3),
      eggsSet: 48,
    }),
    buildIncubation({
      varietyId: "runner-duck",
      method: "broody",
      incubatorName: "Henrietta",
      runNumber: 2,
      setDate: addDays(today, -8),
      eggsSet: 8,
    }),
    buildIncubation({
      varietyId: "emu",
      incubatorName: "Big Red",
      runNumber: 3,
      setDate: addDays(today, -33),
      eggsSet: 4,
    }),
    ...archivedRuns,
  ];
}
