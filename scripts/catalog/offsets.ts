import type { Offsets } from "@/lib/incubation/schema";

const CANDLE_FRACTION = 1 / 3;
const PIP_TO_HATCH_FRACTION = 1 / 15;
const MAX_PIP_TO_HATCH_DAYS = 3;
const MAX_SHORT_PERIOD_DAYS = 16;
const LOCKDOWN_DAYS = { shortPeriod: 2, longPeriod: 3 };

/** `stopRotationDay` counts back from `shortestPeriodDays`, so that an early egg is not turned while it hatches. */
export function deriveOffsets(periodDays: number, shortestPeriodDays: number): Offsets {
  const lockdownDays =
    shortestPeriodDays <= MAX_SHORT_PERIOD_DAYS ? LOCKDOWN_DAYS.shortPeriod : LOCKDOWN_DAYS.longPeriod;
  const pipToHatchDays = Math.min(Math.round(periodDays * PIP_TO_HATCH_FRACTION), MAX_PIP_TO_HATCH_DAYS);
  return {
    candleDay: Math.round(periodDays * CANDLE_FRACTION),
    stopRotationDay: shortestPeriodDays - lockdownDays,
    pipDay: periodDays - pipToHatchDays,
    periodDays,
  };
}
