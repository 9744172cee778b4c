import { buildIncubation } from "@/dev/scenarios/factories";
import { describeExcludedRuns, summarizeGroups, summarizeRuns } from "@/lib/archive/summary";

const PARTLY_COUNTED_RUNS = [
  { eggsSet: 10, eggsFertile: 8, eggsHatched: 4 },
  { eggsSet: 10, eggsFertile: null, eggsHatched: 10 },
  { eggsSet: 10, eggsFertile: 10, eggsHatched: null },
];

test("pools rates over eggs, not over runs", () => {
  const runs = [buildIncubation({ eggsSet: 90, eggsHatched: 45 }), buildIncubation({ eggsSet: 10, eggsHatched: 10 })];

  expect(summarizeRuns(runs).rates.hatchOfSet).toBe(55);
});

test("excludes a run only from the rates that need its missing count", () => {
  expect(summarizeRuns(PARTLY_COUNTED_RUNS).rates).toEqual({ fertile: 90, hatchOfSet: 70, hatchOfFertile: 50 });
});

test("says how many runs are excluded", () => {
  expect(describeExcludedRuns(PARTLY_COUNTED_RUNS)).toContain(
    "1 run with no hatched count and 1 run with no fertile count",
  );
});

test("groups incubator names regardless of case", () => {
  const runs = ["Other", "Cabinet", "cabinet"].map((incubatorName) => buildIncubation({ incubatorName }));

  expect(summarizeGroups(runs, "incubator")).toMatchObject([
    { name: "Cabinet", runCount: 2 },
    { name: "Other", runCount: 1 },
  ]);
});
