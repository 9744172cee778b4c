import fc from "fast-check";
import { buildCandling, buildIncubation } from "@/dev/scenarios/factories";
import { applyFormValues, findFormErrors } from "@/lib/incubation/formResult";
import { applyTemplate, getEditFormValues } from "@/lib/incubation/formValues";
import { assertProperty } from "../../support/properties";

function findErrorsAfterEdit(changes, run = buildIncubation()) {
  return findFormErrors(run, { ...getEditFormValues(run, "F"), ...changes });
}

test("a run opened in °C and saved untouched is unchanged", () => {
  assertProperty(
    fc.property(fc.integer({ min: 900, max: 1050 }), (tenths) => {
      const run = buildIncubation({ incTempF: tenths / 10, hatchTempF: 99.6 });
      expect(applyFormValues(run, getEditFormValues(run, "C"))).toEqual(run);
    }),
  );
});

test.each([
  ["candleDay", "18", "Candling must be before day 18."],
  ["stopRotationDay", "7", "This must be after candling on day 7."],
  ["stopRotationDay", "21", "This can't be after pipping on day 20."],
  ["pipDay", "17", "Pipping must be on day 18 or later."],
  ["pipDay", "22", "Pipping can't be after the hatch on day 21."],
  ["periodDays", "19", "The hatch can't be before pipping on day 20."],
  ["periodDays", "91", "Enter a whole number from 1 to 90."],
  ["runNumber", "1.5", "Enter a whole number from 1 to 9999."],
  ["eggsSet", "501", "Enter a whole number from 0 to 500."],
  ["incRH", "96", "Enter a whole number from 10 to 95 %."],
  ["incTempF", "37.5", "Enter a temperature from 90.0 to 105.0 °F."],
  ["incubatorName", "   ", "Give the incubator a name."],
  ["incubatorName", "x".repeat(41), "Use 40 characters or fewer."],
])("reports %s = %j on that field alone", (field, text, expectedMessage) => {
  expect(findErrorsAfterEdit({ [field]: text })).toEqual({ [field]: expectedMessage });
});

test("a broody run needs no name", () => {
  expect(findErrorsAfterEdit({ method: "broody", incubatorName: "" })).toEqual({});
});

test("rejects fewer eggs than the log has removed", () => {
  const run = buildIncubation({ log: [buildCandling("2025-03-08", 2, 1)] });

  expect(findErrorsAfterEdit({ eggsSet: "2" }, run).eggsSet).toBe("Set can't be fewer than the 3 already counted.");
});

test("a clone of run 9999 is run 1", () => {
  const cloneSource = buildIncubation({ runNumber: 9999 });

  expect(applyTemplate(getEditFormValues(cloneSource, "F"), { cloneSource }).runNumber).toBe("1");
});

test("changing to a broody bird turns daily care off", () => {
  const run = buildIncubation({ varietyId: "duck", turningTimes: ["07:00"], coolingTime: "18:00" });

  expect(applyFormValues(run, { ...getEditFormValues(run, "F"), method: "broody" })).toMatchObject({
    turningTimes: [],
    coolingTime: null,
  });
});
