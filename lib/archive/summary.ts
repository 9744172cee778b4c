import { groupBy } from "@/lib/collections/groupBy";
import { calculatePercentage, type Rates } from "@/lib/incubation/rates";
import { getIncubatorLabel } from "@/lib/incubation/runName";
import type { EggCounts, Incubation } from "@/lib/incubation/schema";
import { formatCount } from "@/lib/text/formatCount";
import { getNameKey } from "@/lib/text/names";

export type RunSummary = { runCount: number; totals: Record<keyof EggCounts, number>; rates: Rates };
export type Grouping = "bird" | "incubator" | "source";
export type GroupSummary = RunSummary & { name: string; latestRun: Incubation };

/** Returns the totals of `runs` and their rates, pooled over eggs. A rate excludes the runs that lack its counts. */
export function summarizeRuns(runs: EggCounts[]): RunSummary {
  return {
    runCount: runs.length,
    totals: {
      eggsSet: sumCounts(runs, "eggsSet"),
      eggsFertile: sumCounts(runs, "eggsFertile"),
      eggsHatched: sumCounts(runs, "eggsHatched"),
    },
    rates: {
      fertile: calculatePooledRate(runs, "eggsFertile", "eggsSet"),
      hatchOfSet: calculatePooledRate(runs, "eggsHatched", "eggsSet"),
      hatchOfFertile: calculatePooledRate(runs, "eggsHatched", "eggsFertile"),
    },
  };
}

/** Returns one summary for each bird, incubator or egg source, the one with the most runs first. */
export function summarizeGroups(runs: Incubation[], grouping: Grouping): GroupSummary[] {
  const groups = groupBy(runs, (run) => getNameKey(getGroupName(run, grouping)));
  return [...groups.values()]
    .map((groupRuns) => ({
      ...summarizeRuns(groupRuns),
      name: getGroupName(groupRuns[0], grouping),
      latestRun: groupRuns[0],
    }))
    .sort((first, second) => second.runCount - first.runCount);
}

/** Says how many of `runs` the rates exclude, or returns null when they exclude none. */
export function describeExcludedRuns(runs: EggCounts[]): string | null {
  const clauses = [
    { runCount: runs.filter((run) => run.eggsHatched === null).length, countName: "hatched" },
    { runCount: runs.filter((run) => run.eggsFertile === null).length, countName: "fertile" },
  ]
    .filter(({ runCount }) => runCount > 0)
    .map(({ runCount, countName }) => `${formatCount(runCount, "run")} with no ${countName} count`);
  return clauses.length > 0 ? `Left out of the rates that need them: ${clauses.join(" and ")}.` : null;
}

function getGroupName(run: Incubation, grouping: Grouping): string {
  if (grouping === "bird") return run.varietyName;
  if (grouping === "incubator") return getIncubatorLabel(run);
  return run.eggSource || "No source recorded";
}

function calculatePooledRate(
  runs: EggCounts[],
  countField: keyof EggCounts,
  totalField: keyof EggCounts,
): number | null {
  const countedRuns = runs.filter((run) => run[countField] !== null && run[totalField] !== null);
  return calculatePercentage(sumCounts(countedRuns, countField), sumCounts(countedRuns, totalField));
}

function sumCounts(runs: EggCounts[], field: keyof EggCounts): number {
  return runs.reduce((total, run) => total + (run[field] ?? 0), 0);
}
