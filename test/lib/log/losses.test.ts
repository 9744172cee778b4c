import { buildCandling, buildIncubation } from "@/dev/scenarios/factories";
import { countLosses, getFindings } from "@/lib/log/losses";

test("a stopped embryo that hatched after all is not a loss", () => {
  expect(countLosses(buildIncubation({ log: [buildCandling("2025-03-08", 2, 1)], eggsHatched: 10 }))).toEqual({
    clear: 2,
    stopped: 0,
    unhatched: 0,
  });
});

test.each([
  [{ eggsFertile: 7, eggsHatched: 6 }, ["5 eggs were clear"]],
  [{ log: [buildCandling("2025-03-08", 1, 4)], eggsHatched: 6 }, ["4 embryos stopped"]],
  [{ eggsFertile: 11, eggsHatched: 10 }, ["1 egg was clear", "1 egg didn't hatch"]],
  [{ eggsHatched: 12, actualHatchDate: "2025-03-20" }, ["Hatched 2 days early"]],
  [{ eggsHatched: 12, actualHatchDate: "2025-03-23" }, ["Hatched 1 day late"]],
  [{ eggsHatched: 12, actualHatchDate: "2025-03-22" }, []],
])("reports the largest loss and the timing of result %#", (overrides, expectedTitles) => {
  expect(getFindings(buildIncubation(overrides)).map(({ title }) => title)).toEqual(expectedTitles);
});
