import Papa from "papaparse";
import { getHatchDate } from "@/lib/incubation/milestones";
import { calculateRates } from "@/lib/incubation/rates";
import type { Incubation } from "@/lib/incubation/schema";
import { formatDegrees } from "@/lib/incubation/temperature";
import { countLosses } from "@/lib/log/losses";

/** Without it, Excel reads the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

export function formatArchiveCsv(runs: Incubation[]): string {
  return BYTE_ORDER_MARK + Papa.unparse(runs.map(createCsvRow), { escapeFormulae: FORMULA_PREFIX });
}

function createCsvRow(run: Incubation): Record<string, string | number | null | undefined> {
  const rates = calculateRates(run);
  const losses = countLosses(run);
  return {
    Bird: run.varietyName,
    Method: run.method === "broody" ? "Broody bird" : "Incubator",
    "Incubator or bird name": run.incubatorName,
    Run: run.runNumber,
    "Egg source": run.eggSource,
    "Set date": run.setDate,
    "Expected hatch date": getHatchDate(run),
    "Actual hatch date": run.actualHatchDate,
    "Eggs set": run.eggsSet,
    Fertile: run.eggsFertile,
    Hatched: run.eggsHatched,
    Clear: losses.clear,
    Stopped: losses.stopped,
    Unhatched: losses.unhatched,
    "Fertile %": rates.fertile?.toFixed(1),
    "Hatch of set %": rates.hatchOfSet?.toFixed(1),
    "Hatch of fertile %": rates.hatchOfFertile?.toFixed(1),
    "Incubating °F": formatDegrees(run.incTempF, "F"),
    "Incubating °C": formatDegrees(run.incTempF, "C"),
    "Incubating humidity %": run.incRH,
    "Hatching °F": formatDegrees(run.hatchTempF, "F"),
    "Hatching °C": formatDegrees(run.hatchTempF, "C"),
    "Hatching humidity %": run.hatchRH,
    "Candle day": run.candleDay,
    "Stop turning day": run.stopRotationDay,
    "Pipping day": run.pipDay,
    "Period days": run.periodDays,
  };
}
