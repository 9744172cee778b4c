import { calculateRates, formatPercentage } from "@/lib/incubation/rates";

test.each([
  [42, 37, 29, ["88.1 %", "69.0 %", "78.4 %"]],
  [12, null, 6, ["—", "50.0 %", "—"]],
  [12, 0, 0, ["0.0 %", "0.0 %", "—"]],
  [0, null, null, ["—", "—", "—"]],
])("formats the rates of %j set, %j fertile and %j hatched", (eggsSet, eggsFertile, eggsHatched, expected) => {
  const { fertile, hatchOfSet, hatchOfFertile } = calculateRates({ eggsSet, eggsFertile, eggsHatched });

  expect([fertile, hatchOfSet, hatchOfFertile].map(formatPercentage)).toEqual(expected);
});
