import { migrateDatabase } from "@/lib/database/migrations";
import { createTestDatabase } from "../../support/database";

const FIRST_MIGRATION = "CREATE TABLE samples (value); INSERT INTO samples VALUES (1)";

test("applies only the pending migrations", async () => {
  const database = await createTestDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, "INSERT INTO samples VALUES (2)"]);

  expect(await database.getAllAsync("SELECT value FROM samples", [])).toEqual([{ value: 1 }, { value: 2 }]);
});

test("rolls back a failed migration together with its user_version", async () => {
  const database = await createTestDatabase();

  await expect(migrateDatabase(database, [FIRST_MIGRATION, "DELETE FROM samples; INVALID"])).rejects.toThrow(
    "syntax error",
  );

  expect(await database.getAllAsync("SELECT value, user_version FROM samples, pragma_user_version", [])).toEqual([
    { value: 1, user_version: 1 },
  ]);
});

test("refuses a database with a newer user_version", async () => {
  const database = await createTestDatabase();
  await database.execAsync("PRAGMA user_version = 3");

  await expect(migrateDatabase(database)).rejects.toThrow("Unsupported user_version 3; expected at most 1");
});
