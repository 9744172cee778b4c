import { getCandlingStage } from "@/lib/log/candling";

test.each([
  [7, 21, "early"],
  [14, 21, "middle"],
  [18, 21, "late"],
  [14, 17, "late"],
  [14, 35, "early"],
])("day %i of %i is the %s stage", (dayNumber, periodDays, expectedStage) => {
  expect(getCandlingStage(dayNumber, periodDays)).toBe(expectedStage);
});
