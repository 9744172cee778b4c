import { isTooDarkToCandle } from "@/lib/catalog/catalog";
import type { StepKind } from "./milestones";
import type { Incubation, Targets } from "./schema";
import { formatTemperature, getOtherUnit, type TemperatureUnit } from "./temperature";

/** Returns "raise humidity to 70 %", with the verb that matches the run's two humidity targets. */
export function describeHatchHumidity({ incRH, hatchRH }: Targets): string {
  if (hatchRH === incRH) return `keep humidity at ${hatchRH} %`;
  return `${hatchRH > incRH ? "raise" : "lower"} humidity to ${hatchRH} %`;
}

/** Returns a sentence with a leading space, or an empty string when the temperature stays the same for hatching. */
export function describeHatchTemperature({ incTempF, hatchTempF }: Targets, unit: TemperatureUnit): string {
  if (incTempF === hatchTempF) return "";
  return ` Set the temperature to ${formatTemperature(hatchTempF, unit)} (${formatTemperature(hatchTempF, getOtherUnit(unit))}).`;
}

/** Returns the instruction that follows the run's name in a reminder or a calendar event. */
export function getStepInstruction(run: Targets & Pick<Incubation, "method" | "varietyId">, kind: StepKind): string {
  const isBroody = run.method === "broody";
  switch (kind) {
    case "set":
      return "set the eggs today.";
    case "candle":
      return isTooDarkToCandle(run.varietyId) ? "candle or weigh the eggs today." : "candle the eggs today.";
    case "stopRotation":
      return isBroody
        ? "leave the nest undisturbed from today."
        : `stop turning eggs today, ${describeHatchHumidity(run)} and keep the lid closed.${describeHatchTemperature(run, "F")}`;
    case "pip":
      return isBroody
        ? "pipping is due today. Listen, but don't lift her."
        : "pipping is due today. Keep the lid closed.";
    case "hatch":
      return "the hatch is due today.";
  }
}
