import type { Database, SqlValue } from "@/lib/database/database";
import { NewerDatabaseError } from "@/lib/database/migrations";
import type { Outcomes, OutcomeStore } from "./outcomes";

/** Wraps a real database so that it fails as the `database` outcome selects. The stored data is not affected. */
export function injectDatabaseFaults(database: Database, outcomes: OutcomeStore): Database {
  const hasFault = (fault: Outcomes["database"]): boolean => outcomes.getState().database === fault;
  if (hasFault("failsToOpen")) throw new Error("Simulated SQLITE_CANTOPEN");
  if (hasFault("newerVersion")) throw new NewerDatabaseError("Simulated newer user_version");

  return {
    execAsync: (sql) => database.execAsync(sql),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
    async runAsync(sql, parameters) {
      if (hasFault("failsToWrite")) throw new Error("Simulated SQLITE_FULL");
      return database.runAsync(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      if (hasFault("failsToRead") && sql.startsWith("SELECT")) throw new Error("Simulated SQLITE_IOERR");
      const rows = await database.getAllAsync<Row>(sql, parameters);
      // A null log makes Incubation Detail throw while it renders.
      return hasFault("corruptRows") ? rows.map((row) => ({ ...row, log: "null" })) : rows;
    },
  };
}
