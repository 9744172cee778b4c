import { buildIncubation } from "@/dev/scenarios/factories";
import { addDays } from "@/lib/dates/calendarDate";
import { getGuidance } from "@/lib/incubation/guidance";

test("announces lockdown when pipping falls on the same day", () => {
  expect(getGuidance(buildIncubation({ pipDay: 18 }), "2025-03-19", "F").title).toBe("Lockdown starts today");
});

test.each([
  [70, "raise humidity to 70 %"],
  [50, "keep humidity at 50 %"],
  [40, "lower humidity to 40 %"],
])("words a change of humidity from 50 to %i percent", (hatchRH, expectedText) => {
  expect(getGuidance(buildIncubation({ incRH: 50, hatchRH }), "2025-03-19", "F").message).toContain(expectedText);
});

test("never mentions an incubator's controls for a broody run", () => {
  const run = buildIncubation({ method: "broody" });

  for (let day = -1; day <= 30; day++) {
    expect(getGuidance(run, addDays(run.setDate, day), "F").message).not.toMatch(/incubator|humidity|\blid\b|turning/i);
  }
});

test.each(["2025-03-19", "2025-03-20", "2025-03-21"])("names the hatching temperature on %s", (today) => {
  expect(getGuidance(buildIncubation({ hatchTempF: 99 }), today, "C").message).toContain("37.2 °C");
});

test.each([
  [9, "All hatched"],
  [8, "2 days past hatch day"],
])("after hatch day, %i hatched of 9 fertile reads %j", (eggsHatched, expectedTitle) => {
  expect(getGuidance(buildIncubation({ eggsFertile: 9, eggsHatched }), "2025-03-24", "F").title).toBe(expectedTitle);
});
