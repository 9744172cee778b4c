import type { IncubatorUsage, UsageHistory } from "@/lib/incubation/suggestions";
import type { Database } from "./database";

/** Returns the incubators, egg sources and varieties of all runs, most recently used first. */
export async function readUsageHistory(database: Database): Promise<UsageHistory> {
  // With MAX(), SQLite takes the bare column runNumber from the row that holds the maximum.
  const incubators = await database.getAllAsync<IncubatorUsage>(
    `SELECT method, incubatorName, runNumber, MAX(createdAt) AS lastUsedAt FROM incubations
     GROUP BY method, incubatorName ORDER BY lastUsedAt DESC`,
    [],
  );
  return {
    incubators,
    eggSources: await readDistinctValues(database, "eggSource"),
    varietyIds: await readDistinctValues(database, "varietyId"),
  };
}

async function readDistinctValues(database: Database, column: "eggSource" | "varietyId"): Promise<string[]> {
  const rows = await database.getAllAsync<{ value: string }>(
    `SELECT ${column} AS value FROM incubations WHERE value != '' GROUP BY value ORDER BY MAX(createdAt) DESC`,
    [],
  );
  return rows.map((row) => row.value);
}
