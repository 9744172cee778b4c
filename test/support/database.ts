import { openConnection } from "@/lib/database/connection";
import { writeIncubation } from "@/lib/database/incubationTable";

const sqlJsPromise = globalThis.initSqlJs();

/** Returns an empty in-memory SQLite database that implements `Database`. */
export async function createTestDatabase() {
  const { Database } = await sqlJsPromise;
  const sqlite = new Database();

  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      sqlite.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      sqlite.exec("BEGIN");
      try {
        await task();
        sqlite.exec("COMMIT");
      } catch (error) {
        sqlite.exec("ROLLBACK");
        throw error;
      }
    },
  };
}

/** Returns a migrated database that holds `incubations`, and a connection to it. */
export async function openTestConnection(incubations = []) {
  const database = await createTestDatabase();
  const connection = await openConnection(database);
  for (const incubation of incubations) await writeIncubation(database, incubation);
  return { database, connection };
}
