import type { Database } from "./database";

/** The migration at index N takes `user_version` from N to N + 1. A released migration is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE incubations (
    id TEXT PRIMARY KEY NOT NULL,
    method TEXT NOT NULL,
    incubatorName TEXT NOT NULL,
    runNumber INTEGER NOT NULL,
    varietyId TEXT NOT NULL,
    varietyName TEXT NOT NULL,
    eggSource TEXT NOT NULL,
    setDate TEXT NOT NULL,
    incTempF REAL NOT NULL,
    hatchTempF REAL NOT NULL,
    incRH INTEGER NOT NULL,
    hatchRH INTEGER NOT NULL,
    candleDay INTEGER NOT NULL,
    stopRotationDay INTEGER NOT NULL,
    pipDay INTEGER NOT NULL,
    periodDays INTEGER NOT NULL,
    eggsSet INTEGER NOT NULL,
    eggsFertile INTEGER,
    eggsHatched INTEGER,
    isFertileCountManual INTEGER NOT NULL,
    actualHatchDate TEXT,
    log TEXT NOT NULL,
    hasSetReminder INTEGER NOT NULL,
    turningTimes TEXT NOT NULL,
    coolingTime TEXT,
    status TEXT NOT NULL,
    archivedAt TEXT,
    clonedFromId TEXT,
    notificationIds TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX incubationsByStatus ON incubations (status, setDate, createdAt, id);
  CREATE INDEX incubationsWithReminders ON incubations (notificationIds) WHERE notificationIds != '[]';

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unlocked INTEGER NOT NULL,
    productId TEXT NOT NULL,
    purchaseToken TEXT NOT NULL,
    verifiedAt TEXT NOT NULL
  );

  CREATE TABLE speciesExtras (
    externalTaxonId INTEGER PRIMARY KEY,
    commonName TEXT NOT NULL,
    photoUrl TEXT NOT NULL,
    fetchedAt TEXT NOT NULL
  );
  `,
];

export class NewerDatabaseError extends Error {}

/** Applies each pending migration in one transaction with its `user_version`. Never modifies a newer database. */
export async function migrateDatabase(database: Database, migrations: string[] = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(`Unsupported user_version ${storedVersion}; expected at most ${migrations.length}`);
  }

  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
