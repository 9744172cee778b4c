import type { Incubation } from "@/lib/incubation/schema";
import { sumRemovedEggs, type Candling } from "./entries";

export type CandlingStage = "early" | "middle" | "late";

/** Returns the stage of development by the elapsed fraction of the period: for a chicken, days 0–9, 10–15 and 16 on. */
export function getCandlingStage(dayNumber: number, periodDays: number): CandlingStage {
  const fraction = dayNumber / periodDays;
  if (fraction < 0.45) return "early";
  return fraction < 0.75 ? "middle" : "late";
}

/** Returns the eggs that were present before `candling`, an entry of the run's log, and those developing after it. */
export function countCandledEggs(
  incubation: Incubation,
  candling: Candling,
): { candledCount: number; developingCount: number } {
  const { eggsSet, eggsFertile, isFertileCountManual, log } = incubation;
  const earlier = sumRemovedEggs(
    log.slice(
      0,
      log.findIndex(({ id }) => id === candling.id),
    ),
  );
  const notClearCount = eggsSet - earlier.clearCount - candling.clearCount;
  const fertileCount =
    isFertileCountManual && eggsFertile !== null ? Math.min(eggsFertile, notClearCount) : notClearCount;

  return {
    candledCount: eggsSet - earlier.clearCount - earlier.stoppedCount,
    developingCount: Math.max(0, fertileCount - earlier.stoppedCount - candling.stoppedCount),
  };
}
