import type { Database } from "./database";

export type Entitlement = {
  unlocked: boolean;
  productId: string;
  /** Never logged or exported. */
  purchaseToken: string;
  verifiedAt: string;
};

export async function readEntitlement(database: Database): Promise<Entitlement | null> {
  const [row] = await database.getAllAsync<Omit<Entitlement, "unlocked"> & { unlocked: number }>(
    "SELECT unlocked, productId, purchaseToken, verifiedAt FROM entitlement",
    [],
  );
  return row ? { ...row, unlocked: Boolean(row.unlocked) } : null;
}

export async function writeEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  await database.runAsync(
    "INSERT OR REPLACE INTO entitlement (id, unlocked, productId, purchaseToken, verifiedAt) VALUES (1, ?, ?, ?, ?)",
    [Number(entitlement.unlocked), entitlement.productId, entitlement.purchaseToken, entitlement.verifiedAt],
  );
}

/** Clears the unlock, unless a purchase has been stored since `verifiedAt` was read. */
export async function revokeEntitlement(database: Database, verifiedAt: string): Promise<void> {
  await database.runAsync("UPDATE entitlement SET unlocked = 0, purchaseToken = '' WHERE verifiedAt = ?", [verifiedAt]);
}
