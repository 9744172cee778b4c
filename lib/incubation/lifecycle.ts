import { enforceFreeLimit } from "@/lib/billing/freeLimit";
import type { Database } from "@/lib/database/database";
import { readIncubation, writeIncubation } from "@/lib/database/incubationTable";
import { incubationSchema, type Incubation } from "./schema";

/** Computes the edited run from the stored one, so that an edit never overwrites fields with stale values. */
export type IncubationEdit = (incubation: Incubation) => Incubation;

export async function createIncubation(database: Database, incubation: Incubation, now: Date): Promise<void> {
  await enforceFreeLimit(database);
  await saveIncubation(database, { ...incubation, createdAt: now.toISOString() }, now);
}

/** Applies `edit` to an active run. Archived runs are read-only. */
export async function editIncubation(database: Database, id: string, edit: IncubationEdit, now: Date): Promise<void> {
  await saveIncubation(database, edit(await readWithStatus(database, id, "active")), now);
}

export async function archiveIncubation(database: Database, id: string, now: Date): Promise<void> {
  const incubation = await readWithStatus(database, id, "active");
  await saveIncubation(database, { ...incubation, status: "archived", archivedAt: now.toISOString() }, now);
}

export async function unarchiveIncubation(database: Database, id: string, now: Date): Promise<void> {
  const incubation = await readWithStatus(database, id, "archived");
  await enforceFreeLimit(database);
  await saveIncubation(database, { ...incubation, status: "active", archivedAt: null }, now);
}

async function readWithStatus(database: Database, id: string, status: Incubation["status"]): Promise<Incubation> {
  const incubation = await readIncubation(database, id);
  if (incubation?.status !== status) throw new Error(`No incubation has id ${id} and status "${status}"`);
  return incubation;
}

async function saveIncubation(database: Database, incubation: Incubation, now: Date): Promise<void> {
  await writeIncubation(database, incubationSchema.parse({ ...incubation, updatedAt: now.toISOString() }));
}
