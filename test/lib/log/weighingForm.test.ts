import { buildIncubation, buildWeighing } from "@/dev/scenarios/factories";
import { createWeighing, findWeighingFormErrors, getStoredWeighingValues } from "@/lib/log/weighingForm";

const weighing = buildWeighing("2025-03-01", 26.49);
const values = getStoredWeighingValues(weighing, "g");

test.each([
  ["26,49", "g", 26.49],
  ["2", "oz", 56.7],
  ["1,250", "oz", 35.44],
])("reads %j %s as %f g", (weight, unit, expectedGrams) => {
  expect(createWeighing({ ...values, weight, unit }).totalWeightGrams).toBeCloseTo(expectedGrams);
});

test("an untouched weight does not drift through ounces", () => {
  expect(createWeighing(getStoredWeighingValues(weighing, "oz"))).toEqual(weighing);
});

test("refuses grams that could have a thousands separator or a decimal comma", () => {
  expect(findWeighingFormErrors(buildIncubation(), { ...values, weight: "1,250" }, "2025-03-01").weight).toBe(
    "1,250 can be read two ways. Enter 1250 or 1,25.",
  );
});

test("accepts milligrams with a decimal comma when no egg could weigh the thousands reading", () => {
  expect(findWeighingFormErrors(buildIncubation(), { ...values, weight: "26,495" }, "2025-03-01")).toEqual({});
});
