import type { Offsets } from "@/lib/incubation/schema";

const CANDLE_FRACTION = 1 / 3;
const PIP_FRACTION = 14 / 15;
const MAX_SHORT_PERIOD_DAYS = 16;
const LOCKDOWN_DAYS = { shortPeriod: 2, longPeriod: 3 };

/** `stopRotationDay` counts back from `shortestPeriodDays`, so that an early egg is not turned while it hatches. */
export function deriveOffsets(periodDays: number, shortestPeriodDays: number): Offsets {
  const lockdownDays =
    shortestPeriodDays <= MAX_SHORT_PERIOD_DAYS ? LOCKDOWN_DAYS.shortPeriod : LOCKDOWN_DAYS.longPeriod;
  return {
    candleDay: Math.round(periodDays * CANDLE_FRACTION),
    stopRotationDay: shortestPeriodDays - lockdownDays,
    pipDay: Math.round(periodDays * PIP_FRACTION),
    periodDays,
  };
}
