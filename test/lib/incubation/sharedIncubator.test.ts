import { buildIncubation } from "@/dev/scenarios/factories";
import { describeLockdownConflict, findLockdownConflicts } from "@/lib/incubation/sharedIncubator";

const firstRun = buildIncubation({ setDate: "2025-03-01" });

function describeConflicts(run, otherRun, today = "2025-03-10") {
  return findLockdownConflicts(run, [run, otherRun], today).map((conflict) =>
    describeLockdownConflict(conflict, today),
  );
}

test("names the later run that still needs turning", () => {
  const laterRun = buildIncubation({ runNumber: 2, setDate: "2025-03-08" });

  expect(describeConflicts(firstRun, laterRun)).toEqual([
    "Run 2 (Chicken) still needs turning from Mar 19 to Mar 22, while this run is in lockdown.",
  ]);
});

test("names the earlier run that is in lockdown", () => {
  const laterRun = buildIncubation({ setDate: "2025-03-02" });

  expect(describeConflicts(laterRun, firstRun)).toEqual([
    "Run 1 (Chicken) is in lockdown on Mar 19, while this run still needs turning.",
  ]);
});

test("matches incubator names regardless of case and outer spaces", () => {
  expect(
    describeConflicts(firstRun, buildIncubation({ incubatorName: " incubator a ", setDate: "2025-03-08" })),
  ).toHaveLength(1);
});

test.each([
  ["the same lockdown date", { varietyId: "duck", setDate: "2025-02-22" }],
  ["a set date after the hatch", { setDate: "2025-03-23" }],
  ["another incubator", { incubatorName: "Cabinet", setDate: "2025-03-08" }],
  ["a broody bird of the same name", { method: "broody", setDate: "2025-03-08" }],
])("finds no conflict with %s", (_description, overrides) => {
  expect(describeConflicts(firstRun, buildIncubation(overrides))).toEqual([]);
});

test("omits a conflict that has ended", () => {
  expect(describeConflicts(buildIncubation({ setDate: "2025-03-08" }), firstRun, "2025-03-23")).toEqual([]);
});
