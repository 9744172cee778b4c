import { buildIncubation } from "@/dev/scenarios/factories";
import { readIncubations, writeIncubation } from "@/lib/database/incubationTable";
import { openTestConnection } from "../../support/database";

test("a failed transaction does not roll back a concurrent one", async () => {
  const { connection, database } = await openTestConnection();
  const committedRun = buildIncubation();

  await Promise.allSettled([
    connection.runTransaction(async () => {
      await writeIncubation(database, buildIncubation());
      throw new Error("Simulated failure");
    }),
    connection.runTransaction(() => writeIncubation(database, committedRun)),
  ]);

  expect(await readIncubations(database, "active")).toEqual([committedRun]);
});
