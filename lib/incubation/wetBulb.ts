import { isInRange, type Range } from "./limits";
import { convertToCelsius, convertToFahrenheit, formatInBothUnits, type TemperatureUnit } from "./temperature";

const VALID_HUMIDITY_RANGE: Range = { min: 5, max: 99 };
const SEA_LEVEL_PRESSURE_HPA = 1013.25;
/** Per °C, for a ventilated psychrometer. */
const PSYCHROMETER_COEFFICIENT = 0.000662;
const MAGNUS = { pressureHpa: 6.112, exponent: 17.62, temperatureC: 243.12 };

/**
 * Returns the wet-bulb temperature at sea level, or null when `relativeHumidity` is outside 5–99 %.
 * Stull's formula alone reads up to 0.9 °F above published incubator tables, so its estimate is corrected by one
 * Newton step on the psychrometer equation.
 */
export function calculateWetBulbC(dryBulbC: number, relativeHumidity: number): number | null {
  if (!isInRange(relativeHumidity, VALID_HUMIDITY_RANGE)) return null;

  const estimateC = estimateWithStull(dryBulbC, relativeHumidity);
  const psychrometricConstant = PSYCHROMETER_COEFFICIENT * SEA_LEVEL_PRESSURE_HPA;
  const vapourPressure = (calculateSaturationPressure(dryBulbC) * relativeHumidity) / 100;
  const residual =
    calculateSaturationPressure(estimateC) - psychrometricConstant * (dryBulbC - estimateC) - vapourPressure;
  const derivative = calculateSaturationSlope(estimateC) + psychrometricConstant;
  return estimateC - residual / derivative;
}

export function calculateWetBulbF(dryBulbF: number, relativeHumidity: number): number | null {
  const wetBulbC = calculateWetBulbC(convertToCelsius(dryBulbF), relativeHumidity);
  return wetBulbC === null ? null : convertToFahrenheit(wetBulbC);
}

/** Returns "82.9 °F · 28.3 °C", or a dash when the formula does not apply. */
export function formatWetBulb(dryBulbF: number, relativeHumidity: number, primaryUnit: TemperatureUnit): string {
  const wetBulbF = calculateWetBulbF(dryBulbF, relativeHumidity);
  return wetBulbF === null ? "—" : formatInBothUnits(wetBulbF, primaryUnit);
}

function estimateWithStull(dryBulbC: number, relativeHumidity: number): number {
  return (
    dryBulbC * Math.atan(0.151977 * Math.sqrt(relativeHumidity + 8.313659)) +
    Math.atan(dryBulbC + relativeHumidity) -
    Math.atan(relativeHumidity - 1.676331) +
    0.00391838 * relativeHumidity ** 1.5 * Math.atan(0.023101 * relativeHumidity) -
    4.686035
  );
}

/** Returns the saturation vapour pressure in hPa, by the Magnus formula. */
function calculateSaturationPressure(temperatureC: number): number {
  return MAGNUS.pressureHpa * Math.exp((MAGNUS.exponent * temperatureC) / (MAGNUS.temperatureC + temperatureC));
}

/** Returns the derivative of `calculateSaturationPressure` in hPa per °C. */
function calculateSaturationSlope(temperatureC: number): number {
  const exponentSlope = (MAGNUS.exponent * MAGNUS.temperatureC) / (MAGNUS.temperatureC + temperatureC) ** 2;
  return calculateSaturationPressure(temperatureC) * exponentSlope;
}
