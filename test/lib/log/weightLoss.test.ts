import { buildIncubation, buildWeighing } from "@/dev/scenarios/factories";
import { addDays } from "@/lib/dates/calendarDate";
import { analyzeWeightLoss, getTargetWeightRange, getWeightAdvice } from "@/lib/log/weightLoss";

/** Each weighing is [day, total grams, egg count], for a 25-day Amazon parrot run. */
function analyzeWeighings(...weighings) {
  const log = weighings.map(([day, grams, eggCount]) => buildWeighing(addDays("2025-03-01", day), grams, eggCount));
  return analyzeWeightLoss(buildIncubation({ varietyId: "blue-fronted-amazon", periodDays: 25, log }));
}

test.each([
  [5, 25.8, 25.59],
  [15, 24.42, 23.79],
  [25, 23.05, 21.99],
])("the band of a 26.49 g Amazon egg on day %i is %f to %f g", (day, expectedMax, expectedMin) => {
  const { target } = analyzeWeighings();

  expect(getTargetWeightRange(26.49, target, day, 25)).toEqual({
    min: expect.closeTo(expectedMin),
    max: expect.closeTo(expectedMax),
  });
});

test("projects the published Amazon weights to a 14.6 % loss", () => {
  expect(analyzeWeighings([0, 26.49], [5, 25.71], [15, 24.21], [20, 23.38])).toMatchObject({
    status: "onTrack",
    projection: { loss: expect.closeTo(14.57) },
  });
});

test("estimates the starting weight when the first weighing is after day 0", () => {
  expect(analyzeWeighings([5, 97], [10, 94])).toMatchObject({
    startGrams: expect.closeTo(100),
    projection: { loss: expect.closeTo(15) },
  });
});

test("removing eggs does not read as loss", () => {
  expect(analyzeWeighings([0, 1000, 10], [10, 564, 6]).projection.loss).toBeCloseTo(15);
});

test.each([
  [2, 98, "tooEarly"],
  [3, 98.2, "onTrack"],
  [10, 90, "tooFast"],
  [10, 98, "tooSlow"],
  [10, 104, "implausible"],
  [10, 9.4, "implausible"],
])("a 100 g egg that on day %i weighs %f g is %s", (day, grams, expectedStatus) => {
  expect(analyzeWeighings([0, 100], [day, grams]).status).toBe(expectedStatus);
});

test.each([
  ["tooFast", /raise the humidity/],
  ["tooSlow", /lower the humidity/],
  ["onTrack", /keep the humidity/],
  ["tooEarly", /too early to tell/],
])("advises on the status %s", (status, expectedAdvice) => {
  expect(getWeightAdvice(buildIncubation(), status, "2025-03-18")).toMatch(expectedAdvice);
});

test.each([
  ["for a broody run", { method: "broody" }, "2025-03-10"],
  ["from lockdown day", {}, "2025-03-19"],
])("gives no humidity advice %s", (_description, overrides, today) => {
  expect(getWeightAdvice(buildIncubation(overrides), "tooSlow", today)).not.toMatch(/humidity/);
});
