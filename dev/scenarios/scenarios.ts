import { getVarieties } from "@/lib/catalog/catalog";
import { addDays, type IsoDate } from "@/lib/dates/calendarDate";
import type { Incubation } from "@/lib/incubation/schema";
import { buildBusySeason } from "./busySeason";
import { buildArchivedIncubation, buildIncubation, buildWeighing } from "./factories";
import { generateActiveRuns, generateArchivedRuns } from "./generatedRuns";

const LONGEST_NAME = "The big wooden cabinet in the north barn";
/** One chicken run for each phase, from not started to ready to archive. */
const PHASE_DAYS = [-3, 0, 4, 7, 18, 19, 20, 21, 23, 29];
/** Day and grams, from the worked example in Hand-Rearing Birds. */
const PARROT_WEIGHTS = [
  [0, 26.49],
  [5, 25.71],
  [15, 24.21],
  [20, 23.38],
] as const;

/** Each scenario builds its runs relative to `today`. */
export const SCENARIOS: Record<string, (today: IsoDate) => Incubation[]> = {
  empty: () => [],
  "first-hatch": (today) => [buildIncubation({ incubatorName: "My incubator", setDate: addDays(today, -7) })],
  "busy-season": buildBusySeason,
  "every-phase": (today) =>
    PHASE_DAYS.map((day, index) =>
      buildIncubation({ incubatorName: `Tray ${index + 1}`, setDate: addDays(today, -day) }),
    ),
  "quail-trays": (today) =>
    Array.from({ length: 15 }, (_, index) =>
      buildIncubation({
        varietyId: "coturnix-quail",
        incubatorName: "Cabinet",
        runNumber: index + 1,
        setDate: addDays(today, index - 15),
        eggsSet: 120,
      }),
    ),
  "parrot-egg": buildParrotEgg,
  "long-names": buildLongNames,
  "large-archive": (today) => [...generateActiveRuns(5, today), ...generateArchivedRuns(5000, today)],
};

function buildParrotEgg(today: IsoDate): Incubation[] {
  const setDate = addDays(today, -20);
  const log = PARROT_WEIGHTS.map(([day, grams]) => buildWeighing(addDays(setDate, day), grams));
  return [
    buildIncubation({
      varietyId: "blue-fronted-amazon",
      setDate,
      eggsSet: 1,
      stopRotationDay: 22,
      pipDay: 23,
      periodDays: 25,
      log,
    }),
  ];
}

function buildLongNames(today: IsoDate): Incubation[] {
  const variety = getVarieties().reduce((longest, candidate) =>
    candidate.commonName.length > longest.commonName.length ? candidate : longest,
  );
  const fields = {
    varietyId: variety.id,
    incubatorName: LONGEST_NAME,
    eggSource: LONGEST_NAME,
    eggsSet: 500,
    eggsFertile: 500,
  };
  return [
    buildIncubation({ ...fields, runNumber: 9999, setDate: addDays(today, -10) }),
    buildIncubation({ ...fields, runNumber: 9998, setDate: addDays(today, 300), method: "broody" }),
    buildArchivedIncubation({ ...fields, runNumber: 9997, setDate: addDays(today, -400), eggsHatched: 500 }),
    buildArchivedIncubation({ ...fields, runNumber: 9996, setDate: addDays(today, -440), eggsFertile: null }),
  ];
}
