import { formatDateFields } from "@/lib/dates/formatDate";
import { getWeighings, sumRemovedEggs } from "@/lib/log/entries";
import type { Incubation, IncubationField } from "./schema";

export const BEFORE_SET_DATE_MESSAGE = "The date can't be before the eggs were set.";

type Violation = { path: [IncubationField]; message: string };

/**
 * Checks the rules that relate two fields. A broken rule is reported on both fields, each with its own message,
 * so that a screen can show the error on the field that the keeper edited.
 */
export function findViolations(incubation: Incubation): Violation[] {
  return [
    ...findNameViolations(incubation),
    ...findOffsetViolations(incubation),
    ...findCountViolations(incubation),
    ...findDateViolations(incubation),
  ];
}

function findNameViolations({ method, incubatorName }: Incubation): Violation[] {
  if (method === "broody" || incubatorName !== "") return [];
  return [{ path: ["incubatorName"], message: "Give the incubator a name." }];
}

function findOffsetViolations({ candleDay, stopRotationDay, pipDay, periodDays }: Incubation): Violation[] {
  const violations: Violation[] = [];
  if (candleDay >= stopRotationDay) {
    violations.push(
      { path: ["candleDay"], message: `Candling must be before day ${stopRotationDay}.` },
      { path: ["stopRotationDay"], message: `This must be after candling on day ${candleDay}.` },
    );
  }
  if (stopRotationDay > pipDay) {
    violations.push(
      { path: ["stopRotationDay"], message: `This can't be after pipping on day ${pipDay}.` },
      { path: ["pipDay"], message: `Pipping must be on day ${stopRotationDay} or later.` },
    );
  }
  if (pipDay > periodDays) {
    violations.push(
      { path: ["pipDay"], message: `Pipping can't be after the hatch on day ${periodDays}.` },
      { path: ["periodDays"], message: `The hatch can't be before pipping on day ${pipDay}.` },
    );
  }
  return violations;
}

function findCountViolations(incubation: Incubation): Violation[] {
  const { eggsSet, eggsFertile, eggsHatched } = incubation;
  const violations: Violation[] = [];

  const minimumEggsSet = getMinimumEggsSet(incubation);
  if (eggsSet < minimumEggsSet) {
    violations.push({ path: ["eggsSet"], message: `Set can't be fewer than the ${minimumEggsSet} already counted.` });
  }
  if (eggsFertile !== null && eggsFertile > eggsSet) {
    violations.push({ path: ["eggsFertile"], message: `Fertile can't be more than the ${eggsSet} set.` });
  }
  if (eggsHatched !== null && eggsFertile !== null && eggsHatched > eggsFertile) {
    violations.push(
      { path: ["eggsFertile"], message: `Fertile can't be fewer than the ${eggsHatched} hatched.` },
      { path: ["eggsHatched"], message: `Hatched can't be more than the ${eggsFertile} fertile.` },
    );
  }
  if (eggsHatched !== null && eggsHatched > eggsSet) {
    violations.push({ path: ["eggsHatched"], message: `Hatched can't be more than the ${eggsSet} set.` });
  }
  return violations;
}

/** Returns the lowest `eggsSet` that is consistent with the other counts and the log. */
function getMinimumEggsSet({ eggsFertile, eggsHatched, isFertileCountManual, log }: Incubation): number {
  const { clearCount, stoppedCount } = sumRemovedEggs(log);
  const countedEggs = isFertileCountManual ? (eggsFertile ?? 0) : clearCount + (eggsHatched ?? 0);
  const weighedEggCounts = getWeighings(log).map((weighing) => weighing.eggCount);
  return Math.max(countedEggs, clearCount + stoppedCount, ...weighedEggCounts);
}

function findDateViolations({ setDate, actualHatchDate, log }: Incubation): Violation[] {
  const violations: Violation[] = [];

  const earlierEntry = log.find((entry) => entry.date < setDate);
  if (earlierEntry) {
    const entryDate = formatDateFields(earlierEntry.date, { month: "short", day: "numeric" });
    violations.push(
      { path: ["setDate"], message: `The set date can't be after the log entry of ${entryDate}.` },
      { path: ["log"], message: BEFORE_SET_DATE_MESSAGE },
    );
  }
  if (actualHatchDate !== null && actualHatchDate < setDate) {
    violations.push(
      { path: ["setDate"], message: "The set date can't be after the day the eggs hatched." },
      { path: ["actualHatchDate"], message: BEFORE_SET_DATE_MESSAGE },
    );
  }
  return violations;
}
