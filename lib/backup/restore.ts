import type { Database } from "@/lib/database/database";
import { readUpdateTimes, writeIncubation } from "@/lib/database/incubationTable";
import type { Incubation } from "@/lib/incubation/schema";
import { formatCount } from "@/lib/text/formatCount";

export type RestorePlan = { addedRuns: Incubation[]; updatedRuns: Incubation[]; unchangedCount: number };

/** Compares `backupRuns` with the stored runs by id. A stored run is updated only by a copy that was edited later. */
export async function planRestore(database: Database, backupRuns: Incubation[]): Promise<RestorePlan> {
  const storedUpdateTimes = await readUpdateTimes(database);
  const plan: RestorePlan = { addedRuns: [], updatedRuns: [], unchangedCount: 0 };

  for (const run of backupRuns) {
    const storedUpdatedAt = storedUpdateTimes.get(run.id);
    if (storedUpdatedAt === undefined) plan.addedRuns.push(run);
    else if (Date.parse(run.updatedAt) > Date.parse(storedUpdatedAt)) plan.updatedRuns.push(run);
    else plan.unchangedCount++;
  }
  return plan;
}

/** Merges `backupRuns` into the database; call it in one transaction. The free limit does not apply. */
export async function restoreRuns(database: Database, backupRuns: Incubation[]): Promise<void> {
  const { addedRuns, updatedRuns } = await planRestore(database, backupRuns);
  for (const run of [...addedRuns, ...updatedRuns]) await writeIncubation(database, run);
}

export function describeRestorePlan({ addedRuns, updatedRuns, unchangedCount }: RestorePlan): string {
  const sentences: string[] = [];
  if (addedRuns.length > 0) sentences.push(`${formatCount(addedRuns.length, "run")} will be added.`);
  if (updatedRuns.length > 0) sentences.push(`${formatCount(updatedRuns.length, "run")} will be updated.`);
  if (unchangedCount > 0) sentences.push(`${formatCount(unchangedCount, "run is", "runs are")} already up to date.`);
  sentences.push("Your units and reminder time will be restored. No run will be deleted.");
  return sentences.join(" ");
}
