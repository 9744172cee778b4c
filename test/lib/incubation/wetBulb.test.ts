import { calculateWetBulbC, calculateWetBulbF, formatWetBulb } from "@/lib/incubation/wetBulb";

const DRY_BULBS_F = [99, 100, 102];
/** Wet bulb in °F by relative humidity, from the extension table in "The Avian Embryo". */
const PUBLISHED_TABLE = {
  45: [80.5, 81.3, 83.0],
  50: [82.5, 83.3, 85.0],
  55: [84.5, 85.3, 87.0],
  60: [86.5, 87.3, 89.0],
  65: [88.0, 89.0, 91.0],
  70: [89.7, 90.7, 92.7],
};
const cases = Object.entries(PUBLISHED_TABLE).flatMap(([humidity, wetBulbsF]) =>
  wetBulbsF.map((wetBulbF, index) => [DRY_BULBS_F[index], Number(humidity), wetBulbF]),
);

test.each(cases)("%i °F at %i percent is within 0.3 °F of the published %f °F", (dryBulbF, humidity, expectedF) => {
  expect(Math.abs(calculateWetBulbF(dryBulbF, humidity) - expectedF)).toBeLessThanOrEqual(0.3);
});

test.each([5, 99])("accepts the boundary humidity %i", (humidity) => {
  expect(calculateWetBulbC(37.5, humidity)).toBeLessThan(37.5);
});

test.each([4, 100, NaN])("shows a dash for humidity %d", (humidity) => {
  expect(formatWetBulb(99.5, humidity, "F")).toBe("—");
});
