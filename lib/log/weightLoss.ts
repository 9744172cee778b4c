import { findVariety } from "@/lib/catalog/catalog";
import type { IsoDate } from "@/lib/dates/calendarDate";
import type { Range } from "@/lib/incubation/limits";
import { getDayNumber } from "@/lib/incubation/milestones";
import { getTargetStage } from "@/lib/incubation/phase";
import type { Incubation } from "@/lib/incubation/schema";
import { getWeighings, type Weighing } from "./entries";
import { getGramsPerEgg } from "./weight";

const MIN_DAY_SPAN = 3;
/** Brinsea's general figure, for a run whose variety is not in the catalog. */
const GENERAL_LOSS_TARGET: Range = { min: 13, max: 15 };
/** A projection above this percentage, or a gain, points to a mistyped weight or egg count, not to the humidity. */
const MAX_PLAUSIBLE_LOSS = 50;

export type WeightPoint = { day: number; grams: number };
export type LossStatus = "tooEarly" | "implausible" | "tooSlow" | "onTrack" | "tooFast";

export type WeightLoss = {
  /** The weight per egg at each weighing, in date order. */
  points: (WeightPoint & { weighing: Weighing })[];
  /** Percentage of the starting weight to lose by hatch day. */
  target: Range;
  /** The weight per egg on day 0: as weighed, or else from the fitted line. Null when neither is available. */
  startGrams: number | null;
  /** The percentage loss by hatch day, and the fitted line from the last weighing to it. Null without a usable fit. */
  projection: { loss: number; line: WeightPoint[] } | null;
  status: LossStatus;
};

export function analyzeWeightLoss(incubation: Incubation): WeightLoss {
  const points = getWeighings(incubation.log).map((weighing) => ({
    weighing,
    day: getDayNumber(incubation, weighing.date),
    grams: getGramsPerEgg(weighing),
  }));
  const target = findVariety(incubation.varietyId)?.weightLossTarget ?? GENERAL_LOSS_TARGET;
  const startGrams = points.find(({ day }) => day === 0)?.grams ?? null;

  const days = points.map(({ day }) => day);
  if (Math.max(...days) - Math.min(...days) < MIN_DAY_SPAN)
    return { points, target, startGrams, projection: null, status: "tooEarly" };

  const { intercept, slope } = fitLine(points);
  const hatchGrams = intercept + slope * incubation.periodDays;
  const loss = calculateLoss(intercept, hatchGrams);
  if (slope > 0 || loss > MAX_PLAUSIBLE_LOSS)
    return { points, target, startGrams, projection: null, status: "implausible" };

  return {
    points,
    target,
    startGrams: startGrams ?? intercept,
    projection: {
      loss,
      line: [Math.max(...days), incubation.periodDays].map((day) => ({ day, grams: intercept + slope * day })),
    },
    status: compareWithTarget(loss, target),
  };
}

/** Returns the percentage of `startGrams` that has been lost at `grams`. */
export function calculateLoss(startGrams: number, grams: number): number {
  return ((startGrams - grams) / startGrams) * 100;
}

/** Returns the weights between which an egg should be on `day`, assuming a constant daily loss. */
export function getTargetWeightRange(startGrams: number, target: Range, day: number, periodDays: number): Range {
  const getGrams = (loss: number): number => startGrams * (1 - (loss / 100) * (day / periodDays));
  return { min: getGrams(target.max), max: getGrams(target.min) };
}

/** Returns one sentence of advice. It concerns humidity only while the keeper can still act on it. */
export function getWeightAdvice(incubation: Incubation, status: LossStatus, today: IsoDate): string {
  if (status === "implausible")
    return "These weights don't follow a normal loss, so check each weight and its number of eggs.";
  if (incubation.status === "archived") return "This run is finished, so its weights are for your records.";
  if (incubation.method === "incubator" && getTargetStage(incubation, today) === "hatching") {
    return "The eggs are in lockdown, so keep the lid closed and follow the hatching targets.";
  }
  if (status === "tooEarly")
    return `It's too early to tell: that takes two weighings at least ${MIN_DAY_SPAN} days apart.`;
  if (incubation.method === "broody")
    return "A broody bird looks after the nest herself, so these weights are for your records.";
  if (status === "tooFast")
    return "The eggs are drying too fast, so raise the humidity a little and weigh again in a few days.";
  if (status === "tooSlow")
    return "The eggs are drying too slowly, so lower the humidity a little and weigh again in a few days.";
  return "The eggs are drying at the right pace, so keep the humidity where it is.";
}

/** Compares `loss` as displayed, so that a figure that reads the same as a limit is on track. */
function compareWithTarget(loss: number, target: Range): LossStatus {
  const displayedLoss = Number(loss.toFixed(1));
  if (displayedLoss > target.max) return "tooFast";
  return displayedLoss < target.min ? "tooSlow" : "onTrack";
}

/** Fits grams = intercept + slope × day by least squares. `points` must cover at least two days. */
function fitLine(points: WeightPoint[]): { intercept: number; slope: number } {
  const meanDay = calculateMean(points.map(({ day }) => day));
  const meanGrams = calculateMean(points.map(({ grams }) => grams));
  const covariance = calculateMean(points.map(({ day, grams }) => (day - meanDay) * (grams - meanGrams)));
  const variance = calculateMean(points.map(({ day }) => (day - meanDay) ** 2));
  const slope = covariance / variance;
  return { intercept: meanGrams - slope * meanDay, slope };
}

function calculateMean(values: number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}
