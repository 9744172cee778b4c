import type { Database } from "@/lib/database/database";
import { readEntitlement } from "@/lib/database/entitlementTable";
import { countActiveIncubations } from "@/lib/database/incubationTable";

const FREE_ACTIVE_LIMIT = 1;

export class FreeLimitError extends Error {}

/** Returns whether one more incubation may become active. */
export async function canActivateIncubation(database: Database): Promise<boolean> {
  const entitlement = await readEntitlement(database);
  return entitlement?.unlocked === true || (await countActiveIncubations(database)) < FREE_ACTIVE_LIMIT;
}

export async function enforceFreeLimit(database: Database): Promise<void> {
  if (await canActivateIncubation(database)) return;
  throw new FreeLimitError(`At most ${FREE_ACTIVE_LIMIT} incubation can be active without the entitlement`);
}
