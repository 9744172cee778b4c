import type { Connection } from "@/lib/database/connection";
import { readEntitlement, revokeEntitlement, writeEntitlement } from "@/lib/database/entitlementTable";
import { PRODUCT_ID, type Billing, type OwnershipResult } from "./billing";

export type BillingDependencies = { connection: Connection; billing: Billing; getNow: () => Date };

export type UpgradeOutcome =
  | { status: "purchased" | "alreadyOwned" | "restored" | "nothingToRestore" | "unreachable" | "pending" | "cancelled" }
  | { status: "failed"; message: string };

/** Stores the entitlement, and only then finishes the transaction, so that a crash in between loses no purchase. */
export async function grantEntitlement(
  { connection, billing, getNow }: BillingDependencies,
  purchaseToken: string,
): Promise<void> {
  const entitlement = { unlocked: true, productId: PRODUCT_ID, purchaseToken, verifiedAt: getNow().toISOString() };
  await connection.runTransaction((database) => writeEntitlement(database, entitlement));
  // The store keeps listing an unfinished purchase, so the next `checkEntitlement` retries this call.
  await billing.finishPurchase(purchaseToken).catch(() => undefined);
}

export async function buyUpgrade(dependencies: BillingDependencies): Promise<UpgradeOutcome> {
  const result = await dependencies.billing.buyProduct();
  if (result.ok) {
    await grantEntitlement(dependencies, result.purchaseToken);
    return { status: "purchased" };
  }
  if (result.error === "cancelled" || result.error === "pending") return { status: result.error };

  const isOwned = result.error === "alreadyOwned" && (await restoreUpgrade(dependencies)).status === "restored";
  return isOwned ? { status: "alreadyOwned" } : { status: "failed", message: result.message };
}

export function restoreUpgrade(dependencies: BillingDependencies): Promise<UpgradeOutcome> {
  return reconcileEntitlement(dependencies, () => dependencies.billing.restorePurchase());
}

/** Detects a purchase or a refund that happened outside the app. It shows no prompt. */
export function checkEntitlement(dependencies: BillingDependencies): Promise<UpgradeOutcome> {
  return reconcileEntitlement(dependencies, () => dependencies.billing.queryPurchase());
}

async function reconcileEntitlement(
  dependencies: BillingDependencies,
  getOwnership: () => Promise<OwnershipResult>,
): Promise<UpgradeOutcome> {
  const { connection, billing } = dependencies;
  const entitlement = await connection.runQuery(readEntitlement);
  const result = await getOwnership();

  if (!result.ok) {
    const { error, message } = result;
    return error === "cancelled" || error === "pending" ? { status: error } : { status: "failed", message };
  }
  if (result.purchaseToken !== null) {
    await grantEntitlement(dependencies, result.purchaseToken);
    return { status: "restored" };
  }

  // An offline store also lists no purchase, so absence counts only when the store can return a price.
  const product = await billing.getProduct().catch(() => null);
  if (!product) return { status: "unreachable" };
  if (entitlement?.unlocked)
    await connection.runTransaction((database) => revokeEntitlement(database, entitlement.verifiedAt));
  return { status: "nothingToRestore" };
}
