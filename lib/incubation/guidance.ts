import { isTooDarkToCandle } from "@/lib/catalog/catalog";
import { addDays, type IsoDate } from "@/lib/dates/calendarDate";
import { formatDate } from "@/lib/dates/formatDate";
import { countLosses } from "@/lib/log/losses";
import { formatCount } from "@/lib/text/formatCount";
import { getDayNumber, type StepKind } from "./milestones";
import { getPhase, type Phase } from "./phase";
import type { Incubation, IncubationMethod } from "./schema";
import { describeHatchHumidity, describeHatchTemperature } from "./stepInstructions";
import { formatTemperature, type TemperatureUnit } from "./temperature";

type Guidance = { kind: StepKind | "turning" | "late" | "archive"; title: string; message: string };
type PhaseGuidance = Omit<Guidance, "message"> & Record<IncubationMethod, string>;

const COMPLETE_HATCH_GUIDANCE: Guidance = {
  kind: "hatch",
  title: "All hatched",
  message: "Every egg that was developing has hatched. Archive the run to keep its result.",
};

/** Returns what the keeper should do for `incubation` on `today`. */
export function getGuidance(incubation: Incubation, today: IsoDate, unit: TemperatureUnit): Guidance {
  const phase = getPhase(incubation, today);
  if (phase === "late" && incubation.eggsHatched && countLosses(incubation).unhatched === 0)
    return COMPLETE_HATCH_GUIDANCE;

  const guidance = getGuidanceByPhase(incubation, today, unit)[phase];
  return { kind: guidance.kind, title: guidance.title, message: guidance[incubation.method] };
}

function getGuidanceByPhase(
  incubation: Incubation,
  today: IsoDate,
  unit: TemperatureUnit,
): Record<Phase, PhaseGuidance> {
  const targets = `${formatTemperature(incubation.incTempF, unit)} and ${incubation.incRH} % humidity`;
  const hatchTargets = `${formatTemperature(incubation.hatchTempF, unit)} and ${incubation.hatchRH} % humidity`;
  const lockdownDate = formatDate(addDays(incubation.setDate, incubation.stopRotationDay), today);
  const daysLate = formatCount(getDayNumber(incubation, today) - incubation.periodDays, "day");

  const hasDarkShells = isTooDarkToCandle(incubation.varietyId);
  const candlingAdvice = hasDarkShells
    ? "These shells may be too dark to see through. If so, weigh the eggs instead."
    : "Look for veins with a bright light in the dark.";

  return {
    notStarted: {
      kind: "set",
      title: `Set the eggs on ${formatDate(incubation.setDate, today)}`,
      incubator: `Start the incubator a day early, so that it settles at ${targets}.`,
      broody: "Check that she is sitting tight, day and night, before you give her the eggs.",
    },
    setDay: {
      kind: "set",
      title: "Today is day 0",
      incubator: `Let the eggs warm up at ${targets}. Turn them every day until ${lockdownDate}.`,
      broody: "Slip the eggs under her after dark, and keep food and water close by.",
    },
    turning: {
      kind: "turning",
      title: incubation.method === "broody" ? "Let her sit" : "Keep turning",
      incubator: `Hold ${targets}. Turn the eggs at least 3 times a day until lockdown on ${lockdownDate}.`,
      broody: "She turns the eggs herself. Check that she gets up once a day to eat and drink.",
    },
    candleDay: {
      kind: "candle",
      title: hasDarkShells ? "Candle or weigh the eggs today" : "Candle the eggs today",
      incubator: `${candlingAdvice} Leave in any egg you aren't sure about, and keep turning.`,
      broody: `${candlingAdvice} Take one egg at a time, and put back any you aren't sure about.`,
    },
    lockdownDay: {
      kind: "stopRotation",
      title: "Lockdown starts today",
      incubator: `Stop turning, ${describeHatchHumidity(incubation)} and keep the lid closed.${describeHatchTemperature(incubation, unit)}`,
      broody: "Leave the nest undisturbed from now on, with food and water within her reach.",
    },
    lockdown: {
      kind: "stopRotation",
      title: "In lockdown",
      incubator: `Don't turn the eggs. Hold ${hatchTargets}, and keep the lid closed.`,
      broody: "Leave the nest undisturbed. She may not get up again until the eggs hatch.",
    },
    pipping: {
      kind: "pip",
      title: "Watch for pips",
      incubator: `A chick can rest for a day after the first crack. Hold ${hatchTargets}, and keep the lid closed.`,
      broody: "Listen for cheeping, but don't lift her. A chick can rest for a day after the first crack.",
    },
    hatchDay: {
      kind: "hatch",
      title: "Hatch day",
      incubator: "Keep the lid closed until the chicks are dry, then record how many hatched.",
      broody: "Let her keep the chicks under her until they are dry, then record how many hatched.",
    },
    late: {
      kind: "late",
      title: `${daysLate} past hatch day`,
      incubator:
        "Late eggs can still hatch. Keep the incubator on for 2 to 3 more days, and candle before you give up.",
      broody: "Late eggs can still hatch. Give her 2 to 3 more days, and candle before you give up.",
    },
    readyToArchive: {
      kind: "archive",
      title: "Finish and archive?",
      incubator: "Candle any eggs that are left before you switch off, then archive the run to keep its result.",
      broody: "Candle any eggs that are left before you clear the nest, then archive the run to keep its result.",
    },
  };
}
