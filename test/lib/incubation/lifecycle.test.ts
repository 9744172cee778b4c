import { buildArchivedIncubation, buildIncubation } from "@/dev/scenarios/factories";
import { FreeLimitError } from "@/lib/billing/freeLimit";
import { readIncubation } from "@/lib/database/incubationTable";
import { createIncubation, editIncubation, unarchiveIncubation } from "@/lib/incubation/lifecycle";
import { openTestConnection } from "../../support/database";

const NOW = new Date("2025-03-10T10:00Z");

test("the free limit rejects a second active run at the write", async () => {
  const { database } = await openTestConnection([buildIncubation()]);

  await expect(createIncubation(database, buildIncubation(), NOW)).rejects.toThrow(FreeLimitError);
});

test("the free limit rejects unarchiving at the write", async () => {
  const archivedRun = buildArchivedIncubation();
  const { database } = await openTestConnection([buildIncubation(), archivedRun]);

  await expect(unarchiveIncubation(database, archivedRun.id, NOW)).rejects.toThrow(FreeLimitError);
});

test("an archived run cannot be edited", async () => {
  const run = buildArchivedIncubation();
  const { database } = await openTestConnection([run]);

  await expect(editIncubation(database, run.id, (stored) => stored, NOW)).rejects.toThrow('status "active"');
});

test("an invalid edit is rejected", async () => {
  const run = buildIncubation();
  const { database } = await openTestConnection([run]);

  await expect(editIncubation(database, run.id, (stored) => ({ ...stored, eggsHatched: 13 }), NOW)).rejects.toThrow(
    "Hatched can't be more",
  );
});

test("an edit sets updatedAt", async () => {
  const run = buildIncubation();
  const { database } = await openTestConnection([run]);

  await editIncubation(database, run.id, (stored) => ({ ...stored, eggsSet: 6 }), NOW);

  expect(await readIncubation(database, run.id)).toEqual({ ...run, eggsSet: 6, updatedAt: NOW.toISOString() });
});

test("a name that looks like SQL is stored as text", async () => {
  const run = buildIncubation({ incubatorName: "'); DROP TABLE incubations; --" });
  const { database } = await openTestConnection();

  await createIncubation(database, run, NOW);

  expect((await readIncubation(database, run.id)).incubatorName).toBe(run.incubatorName);
});
