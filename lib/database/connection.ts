import { createSerialQueue } from "@/lib/async/serialQueue";
import type { Database } from "./database";
import { migrateDatabase } from "./migrations";

/**
 * Serializes all access to the database, because an expo-sqlite transaction also captures unrelated concurrent queries.
 * A task must not call the connection again: the inner call would wait for the outer one and deadlock.
 */
export type Connection = {
  runQuery<Result>(task: (database: Database) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  runTransaction(task: (database: Database) => Promise<void>): Promise<void>;
};

/** Migrates `database` to the current schema and returns the connection to it. */
export async function openConnection(database: Database): Promise<Connection> {
  await migrateDatabase(database);
  await database.execAsync("PRAGMA journal_mode = WAL");
  const enqueueTask = createSerialQueue();

  return {
    runQuery: (task) => enqueueTask(() => task(database)),
    runTransaction: (task) => enqueueTask(() => database.withTransactionAsync(() => task(database))),
  };
}
