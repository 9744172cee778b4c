import fc from "fast-check";
import {
  buildArchivedIncubation,
  buildCandling,
  buildIncubation,
  buildNote,
  buildWeighing,
} from "@/dev/scenarios/factories";
import { readBackup } from "@/lib/backup/readBackup";
import { planRestore, restoreRuns } from "@/lib/backup/restore";
import { readIncubation, readIncubations } from "@/lib/database/incubationTable";
import { createBackupText, createPickedFile } from "../../support/backups";
import { openTestConnection } from "../../support/database";
import { assertProperty, isoDateArbitrary } from "../../support/properties";

const nameArbitrary = fc.string({ unit: "grapheme-composite", maxLength: 15 }).map((text) => `A${text}`.trim());
const runArbitrary = fc
  .record({
    isArchived: fc.boolean(),
    note: fc.string({ unit: "binary", minLength: 1 }),
    grams: fc.double({ min: 0.1, max: 5000, noNaN: true }),
    setDate: isoDateArbitrary,
    incubatorName: nameArbitrary,
    eggSource: nameArbitrary,
    incTempF: fc.double({ min: 90, max: 105, noNaN: true }),
    eggsFertile: fc.option(fc.integer({ min: 9, max: 12 })),
    eggsHatched: fc.option(fc.nat(9)),
    hasSetReminder: fc.boolean(),
    turningTimes: fc.subarray(["07:00", "14:00"]),
  })
  .map(({ isArchived, note, grams, ...fields }) => {
    const log = [
      buildNote(fields.setDate, note),
      buildWeighing(fields.setDate, grams),
      buildCandling(fields.setDate, 2, 1),
    ];
    return (isArchived ? buildArchivedIncubation : buildIncubation)({ ...fields, log });
  });

test("a backup restored on an empty install returns identical records", async () => {
  await assertProperty(
    fc.asyncProperty(fc.array(runArbitrary), async (runs) => {
      const { database } = await openTestConnection();
      const { backup } = await readBackup(createPickedFile(createBackupText(runs)));

      await restoreRuns(database, backup.incubations);

      expect(await Promise.all(runs.map(({ id }) => readIncubation(database, id)))).toEqual(runs);
    }),
    100,
  );
});

test("a newer copy replaces the stored run whole", async () => {
  const storedRun = buildIncubation({ log: [buildNote("2025-03-01", "Only in the older copy")] });
  const newerCopy = { ...storedRun, log: [], eggsSet: 6, updatedAt: "2025-03-05T00:00:00.000Z" };
  const { database } = await openTestConnection([storedRun]);

  await restoreRuns(database, [newerCopy]);

  expect(await readIncubations(database, "active")).toEqual([newerCopy]);
});

test("an older copy leaves the stored run unchanged", async () => {
  const storedRun = buildIncubation();
  const { database } = await openTestConnection([storedRun]);

  await restoreRuns(database, [{ ...storedRun, eggsSet: 6, updatedAt: "2025-02-01T00:00:00.000Z" }]);

  expect(await readIncubations(database, "active")).toEqual([storedRun]);
});

test("a second restore has nothing to change", async () => {
  const runs = [buildIncubation(), buildArchivedIncubation()];
  const { database } = await openTestConnection();

  await restoreRuns(database, runs);

  expect(await planRestore(database, runs)).toEqual({ addedRuns: [], updatedRuns: [], unchangedCount: 2 });
});
