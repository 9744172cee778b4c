import type { Range } from "@/lib/incubation/limits";

/** Returns the multiples of a round step (1, 2 or 5 times a power of ten) in `range`, at most `maxCount` + 1. */
export function getAxisTicks({ min, max }: Range, maxCount: number): number[] {
  const minStep = (max - min) / maxCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => Number(((firstIndex + index) * step).toPrecision(12)));
}
