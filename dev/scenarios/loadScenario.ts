import { PRODUCT_ID } from "@/lib/billing/billing";
import { openConnection } from "@/lib/database/connection";
import { writeEntitlement } from "@/lib/database/entitlementTable";
import { writeIncubation } from "@/lib/database/incubationTable";
import { getLocalDate } from "@/lib/dates/calendarDate";
import { incubationSchema } from "@/lib/incubation/schema";
import { openDatabase } from "@/services/database";
import { FAKE_PURCHASE_TOKEN } from "../fakes/billing";
import { DEFAULT_OUTCOMES } from "../fakes/outcomes";
import { outcomeStore } from "../services";
import { SCENARIOS } from "./scenarios";

/** Replaces the stored runs with those of the scenario `name`. A scenario with several runs owns the upgrade. */
export async function loadScenario(name: string): Promise<void> {
  const runs = SCENARIOS[name]?.(getLocalDate(new Date()));
  if (!runs) throw new Error(`Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`);
  const unlocked = runs.length > 1;

  const connection = await openConnection(await openDatabase());
  await connection.runTransaction(async (database) => {
    await database.execAsync("DELETE FROM incubations");
    for (const run of runs) await writeIncubation(database, incubationSchema.parse(run));
    await writeEntitlement(database, {
      unlocked,
      productId: PRODUCT_ID,
      purchaseToken: FAKE_PURCHASE_TOKEN,
      verifiedAt: new Date().toISOString(),
    });
  });
  outcomeStore.setState({
    ...DEFAULT_OUTCOMES,
    permission: runs.length > 0 ? "granted" : "undetermined",
    ownership: unlocked ? "owned" : "notOwned",
  });
}
