import { INCUBATION_FIELDS, type EggCounts, type Incubation } from "@/lib/incubation/schema";
import type { Database } from "./database";

type JsonColumn = "log" | "turningTimes" | "notificationIds";
type BooleanColumn = "isFertileCountManual" | "hasSetReminder";
type IncubationRow = Omit<Incubation, JsonColumn | BooleanColumn> &
  Record<JsonColumn, string> &
  Record<BooleanColumn, number>;

const WRITE_SQL = `INSERT OR REPLACE INTO incubations (${INCUBATION_FIELDS.join(", ")})
  VALUES (${INCUBATION_FIELDS.map(() => "?").join(", ")})`;

function serializeRow(incubation: Incubation): IncubationRow {
  return {
    ...incubation,
    log: JSON.stringify(incubation.log),
    turningTimes: JSON.stringify(incubation.turningTimes),
    notificationIds: JSON.stringify(incubation.notificationIds),
    isFertileCountManual: Number(incubation.isFertileCountManual),
    hasSetReminder: Number(incubation.hasSetReminder),
  };
}

function parseRow(row: IncubationRow): Incubation {
  return {
    ...row,
    log: JSON.parse(row.log),
    turningTimes: JSON.parse(row.turningTimes),
    notificationIds: JSON.parse(row.notificationIds),
    isFertileCountManual: Boolean(row.isFertileCountManual),
    hasSetReminder: Boolean(row.hasSetReminder),
  };
}

export async function readIncubation(database: Database, id: string): Promise<Incubation | null> {
  const [row] = await database.getAllAsync<IncubationRow>("SELECT * FROM incubations WHERE id = ?", [id]);
  return row ? parseRow(row) : null;
}

/** Returns the incubations with `status`, latest set date first. An edit of other fields never changes the order. */
export async function readIncubations(database: Database, status: Incubation["status"]): Promise<Incubation[]> {
  const rows = await database.getAllAsync<IncubationRow>(
    "SELECT * FROM incubations WHERE status = ? ORDER BY setDate DESC, createdAt DESC, id DESC",
    [status],
  );
  return rows.map(parseRow);
}

/** Returns the counts of the archived runs of `varietyId`, except the run with `excludedId`. */
export function readComparableCounts(database: Database, varietyId: string, excludedId: string): Promise<EggCounts[]> {
  return database.getAllAsync(
    "SELECT eggsSet, eggsFertile, eggsHatched FROM incubations WHERE status = 'archived' AND varietyId = ? AND id != ?",
    [varietyId, excludedId],
  );
}

/** Returns each run's `updatedAt`, by id. */
export async function readUpdateTimes(database: Database): Promise<Map<string, string>> {
  const rows = await database.getAllAsync<Pick<Incubation, "id" | "updatedAt">>(
    "SELECT id, updatedAt FROM incubations",
    [],
  );
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

export async function countActiveIncubations(database: Database): Promise<number> {
  const [row] = await database.getAllAsync<{ rowCount: number }>(
    "SELECT COUNT(*) AS rowCount FROM incubations WHERE status = 'active'",
    [],
  );
  return row?.rowCount ?? 0;
}

/** Inserts `incubation`, or replaces the row with its id. The caller validates it. */
export async function writeIncubation(database: Database, incubation: Incubation): Promise<void> {
  const row = serializeRow(incubation);
  await database.runAsync(
    WRITE_SQL,
    INCUBATION_FIELDS.map((field) => row[field]),
  );
}

export async function deleteIncubation(database: Database, id: string): Promise<void> {
  await database.runAsync("DELETE FROM incubations WHERE id = ?", [id]);
}
