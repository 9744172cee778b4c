import fc from "fast-check";
import { formatTemperatureInput, parseTemperatureInput } from "@/lib/incubation/temperatureInput";
import { assertProperty } from "../../support/properties";

test.each([
  ["37,5", 99.5],
  [" 37.5 ", 99.5],
  ["３７．５", 99.5],
  ["32.2", 90],
  ["40.6", 105],
])("stores %j °C as %f °F", (text, expectedF) => {
  expect(parseTemperatureInput(text, "C")).toBe(expectedF);
});

test.each(["37abc", "", "3e1", "-37", "37.5.1", "32.1", "40.7", "99.5"])("rejects %j °C", (text) => {
  expect(parseTemperatureInput(text, "C")).toBeNull();
});

test.each([
  ["C", 322, 406],
  ["F", 900, 1050],
])("every allowed tenth of a °%s reads back as typed", (unit, min, max) => {
  assertProperty(
    fc.property(fc.integer({ min, max }), (tenths) => {
      const text = (tenths / 10).toFixed(1);
      expect(formatTemperatureInput(parseTemperatureInput(text, unit), unit)).toBe(text);
    }),
  );
});
