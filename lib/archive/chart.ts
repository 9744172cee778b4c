import { calculateRates } from "@/lib/incubation/rates";
import type { Incubation } from "@/lib/incubation/schema";

/** The most bars that stay wide enough to tell apart on a 320-point screen. */
export const BARS_PER_PAGE = 24;

export type ChartBar = { run: Incubation; hatchRate: number };

/** Returns a bar for each of `runs` that has a hatch rate, in the same order. */
export function getChartBars(runs: Incubation[]): ChartBar[] {
  return runs.flatMap((run) => {
    const hatchRate = calculateRates(run).hatchOfSet;
    return hatchRate === null ? [] : [{ run, hatchRate }];
  });
}

/** Returns the page that contains `selectedIndex`, oldest bar first. `bars` is ordered latest first. */
export function getChartPage(bars: ChartBar[], selectedIndex: number): { startIndex: number; pageBars: ChartBar[] } {
  const startIndex = selectedIndex - (selectedIndex % BARS_PER_PAGE);
  return { startIndex, pageBars: bars.slice(startIndex, startIndex + BARS_PER_PAGE).reverse() };
}
