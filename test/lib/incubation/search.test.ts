import { buildIncubation } from "@/dev/scenarios/factories";
import { searchIncubations } from "@/lib/incubation/search";

const runs = [
  buildIncubation({ runNumber: 2, varietyId: "marans", incubatorName: "Étable", setDate: "2024-05-01" }),
  buildIncubation({ runNumber: 21, varietyId: "duck", eggSource: "Shipped" }),
];

test.each([
  ["MAR", [2]],
  ["etable", [2]],
  ["run 2", [2]],
  ["2025", [21]],
  ["ship duck", [21]],
  ["  ", [2, 21]],
  ["swan", []],
])("%j finds the runs %j", (query, expectedRunNumbers) => {
  expect(searchIncubations(runs, query).map((run) => run.runNumber)).toEqual(expectedRunNumbers);
});
