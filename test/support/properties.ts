import fc from "fast-check";

/** Runs a fast-check property with a fixed seed, so that a failure reproduces. */
export function assertProperty(property, numRuns = 300) {
  return fc.assert(property, { seed: 20250301, numRuns });
}

export const isoDateArbitrary = fc
  .date({ min: new Date("2001-01-01"), max: new Date("2090-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
