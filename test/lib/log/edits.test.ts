import fc from "fast-check";
import { buildCandling, buildIncubation, buildNote, buildWeighing } from "@/dev/scenarios/factories";
import { addDays } from "@/lib/dates/calendarDate";
import { applyCounts, resolveCountDrafts } from "@/lib/incubation/counts";
import { findFieldErrors } from "@/lib/incubation/schema";
import { deleteLogEntry, findEntryErrors, saveLogEntry } from "@/lib/log/edits";
import { assertProperty } from "../../support/properties";

const TODAY = "2025-03-15";
const candling = buildCandling("2025-03-08", 2, 1);
const candledRun = buildIncubation({ eggsSet: 12, log: [candling] });

test("a later candling lowers a derived fertile count by its clear eggs only", () => {
  expect(saveLogEntry(candledRun, buildCandling(TODAY, 1, 3)).eggsFertile).toBe(9);
});

test("a later candling keeps a fertile count that the keeper corrected", () => {
  const correctedRun = applyCounts(candledRun, { eggsFertile: 11 });

  expect(saveLogEntry(correctedRun, buildCandling(TODAY, 1, 0)).eggsFertile).toBe(11);
});

test("a derived fertile count follows the number of eggs set", () => {
  expect(applyCounts(candledRun, { eggsSet: 20 }).eggsFertile).toBe(18);
});

test("deleting the only candling clears a derived fertile count", () => {
  expect(deleteLogEntry(candledRun, candling.id).eggsFertile).toBeNull();
});

test("keeps the log in date order", () => {
  expect(saveLogEntry(candledRun, buildNote("2025-03-02", "Earlier")).log.map(({ kind }) => kind)).toEqual([
    "note",
    "candling",
  ]);
});

test.each([
  [buildCandling(TODAY, 10, 0), { clearCount: "You can't remove more than the 9 eggs left." }],
  [buildCandling(TODAY, 5, 5), { stoppedCount: "You can't remove more than the 9 eggs left." }],
  [{ ...candling, clearCount: 11 }, {}],
  [buildNote("2025-02-28", "Note"), { date: "The date can't be before the eggs were set." }],
  [buildNote("2025-03-16", "Note"), { date: "The date can't be in the future." }],
  [buildNote(TODAY, ""), { note: "Write a note first." }],
  [buildWeighing(TODAY, 0), { totalWeightGrams: "Enter a weight above zero." }],
  [buildWeighing(TODAY, 700, 13), { eggCount: "You can't weigh more than the 12 set." }],
])("validates entry %#", (entry, expectedErrors) => {
  expect(findEntryErrors(candledRun, entry, TODAY)).toEqual(expectedErrors);
});

function saveIfValid(run, entry) {
  return Object.values(findEntryErrors(run, entry, TODAY)).some(Boolean) ? run : saveLogEntry(run, entry);
}

function saveDrafts(run, drafts) {
  return applyCounts(run, resolveCountDrafts(run, drafts).counts);
}

const EDITS = {
  addCandling: (run, first, second) =>
    saveIfValid(run, buildCandling(addDays(run.setDate, first), first % 5, second % 5)),
  editCandling: (run, first, second) => saveIfValid(run, { ...candling, clearCount: first, stoppedCount: second }),
  addWeighing: (run, first, second) => saveIfValid(run, buildWeighing(TODAY, first * 50, second)),
  deleteEntry: (run, first) => deleteLogEntry(run, run.log[first % run.log.length]?.id),
  changeSet: (run, first) => saveDrafts(run, { eggsSet: String(first) }),
  changeFertile: (run, first) => saveDrafts(run, { eggsFertile: String(first) }),
  clearFertile: (run) => saveDrafts(run, { eggsFertile: "" }),
  changeHatched: (run, first) => saveDrafts(run, { eggsHatched: String(first) }),
  changeSetAndHatched: (run, first, second) => saveDrafts(run, { eggsSet: String(first), eggsHatched: String(second) }),
};

test("no sequence of log and count edits breaks the count rules", () => {
  const editsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(16), fc.nat(16)), {
    maxLength: 30,
    size: "max",
  });

  assertProperty(
    fc.property(editsArbitrary, (edits) => {
      let run = buildIncubation();
      for (const [name, first, second] of edits) {
        run = EDITS[name](run, first, second);
        expect(run.eggsFertile ?? 0).toBeLessThanOrEqual(run.eggsSet);
        expect(run.eggsHatched ?? 0).toBeLessThanOrEqual(run.eggsFertile ?? run.eggsSet);
        expect(findFieldErrors(run)).toEqual({});
      }
    }),
  );
});
