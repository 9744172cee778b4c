import { countDaysBetween } from "@/lib/dates/calendarDate";
import { getHatchDate } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";
import { formatCount } from "@/lib/text/formatCount";
import { getCandlings, sumRemovedEggs } from "./entries";

const LOSS_KINDS = ["clear", "stopped", "unhatched"] as const;

/** A count is null when the keeper did not record what it needs. */
type Losses = Record<(typeof LOSS_KINDS)[number], number | null>;
type Finding = { title: string; possibleCauses: string };

/** Splits the eggs that did not hatch by the stage at which they were lost. */
export function countLosses({ eggsSet, eggsFertile, eggsHatched, log }: Incubation): Losses {
  const startedCount = eggsFertile ?? eggsSet;
  const lostCount = startedCount - (eggsHatched ?? 0);
  // An egg that was logged as stopped and left in may still hatch.
  const stopped = getCandlings(log).length > 0 ? Math.min(sumRemovedEggs(log).stoppedCount, lostCount) : null;
  return {
    clear: eggsFertile === null ? null : eggsSet - eggsFertile,
    stopped,
    unhatched: eggsHatched === null ? null : lostCount - (stopped ?? 0),
  };
}

/** Returns possible causes for the run's largest loss, and for a hatch that came early or late. */
export function getFindings(incubation: Incubation): Finding[] {
  return [...getLossFindings(incubation), ...getTimingFindings(incubation)];
}

/** Returns several findings when losses tie for the largest. */
function getLossFindings(incubation: Incubation): Finding[] {
  const losses = countLosses(incubation);
  const largestLoss = Math.max(...LOSS_KINDS.map((kind) => losses[kind] ?? 0));
  if (largestLoss === 0) return [];

  const isBroody = incubation.method === "broody";
  const nestCauses = "a nest left to go cold, more eggs than she could cover, the parents' diet, or inbreeding.";
  const unhatchedCauses = isBroody
    ? nestCauses
    : "humidity too high or too low, the temperature, poor ventilation, or too little turning.";
  const findings: Record<keyof Losses, Finding> = {
    clear: {
      title: formatCount(largestLoss, "egg was clear", "eggs were clear"),
      possibleCauses: "too few, too many or inactive males, or eggs stored for more than 7 days.",
    },
    stopped: {
      title: `${formatCount(largestLoss, "embryo")} stopped`,
      possibleCauses: isBroody
        ? nestCauses
        : "the temperature, turning or ventilation, rough handling before setting, the parents' diet, or inbreeding.",
    },
    unhatched: {
      title: `${formatCount(largestLoss, "egg")} didn't hatch`,
      possibleCauses:
        losses.clear === null
          ? `${unhatchedCauses} Some may not have been fertile, which candling would show.`
          : unhatchedCauses,
    },
  };
  return LOSS_KINDS.filter((kind) => losses[kind] === largestLoss).map((kind) => findings[kind]);
}

function getTimingFindings(incubation: Incubation): Finding[] {
  if (incubation.actualHatchDate === null || incubation.eggsHatched === 0) return [];
  const daysLate = countDaysBetween(getHatchDate(incubation), incubation.actualHatchDate);
  if (daysLate < 0)
    return [
      { title: `Hatched ${formatCount(-daysLate, "day")} early`, possibleCauses: "eggs kept a little too warm." },
    ];
  if (daysLate > 0) {
    return [
      {
        title: `Hatched ${formatCount(daysLate, "day")} late`,
        possibleCauses: "eggs kept a little too cool, or stored for long before setting.",
      },
    ];
  }
  return [];
}
