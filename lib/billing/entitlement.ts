import type { Connection } from "@/lib/database/connection";
import { readEntitlement, revokeEntitlement, writeEntitlement } from "@/lib/database/entitlementTable";
import { PRODUCT_ID, type Billing, type OwnershipResult, type StoreFailure } from "./billing";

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

  const isOwned = result.error === "alreadyOwned" && (await restoreUpgrade(dependencies)).status === "restored";
  return isOwned ? { status: "alreadyOwned" } : getFailureOutcome(result);
}

export async function restoreUpgrade(dependencies: BillingDependencies): Promise<UpgradeOutcome> {
  const { billing } = dependencies;
  const result = await reconcileEntitlement(dependencies, () => billing.restorePurchase());
  if (!result.ok) return getFailureOutcome(result);
  if (result.purchaseToken !== null) return { status: "restored" };
  return { status: (await isStoreReachable(billing)) ? "nothingToRestore" : "unreachable" };
}

/** Detects a purchase or a refund that happened outside the app. It shows no prompt. */
export async function checkEntitlement(dependencies: BillingDependencies): Promise<void> {
  await reconcileEntitlement(dependencies, () => dependencies.billing.queryPurchase());
}

/** Grants or revokes the entitlement according to the result of `getOwnership`, and returns that result. */
async function reconcileEntitlement(
  dependencies: BillingDependencies,
  getOwnership: () => Promise<OwnershipResult>,
): Promise<OwnershipResult> {
  const { connection, billing } = dependencies;
  const entitlement = await connection.runQuery(readEntitlement);
  const result = await getOwnership();
  if (!result.ok) return result;

  if (result.purchaseToken !== null) {
    await grantEntitlement(dependencies, result.purchaseToken);
  } else if (entitlement?.unlocked && (await isStoreReachable(billing))) {
    await connection.runTransaction((database) => revokeEntitlement(database, entitlement.verifiedAt));
  }
  return result;
}

/** An offline store also lists no purchase, so absence counts only when the store can return a price. */
async function isStoreReachable(billing: Billing): Promise<boolean> {
  return (await billing.getProduct().catch(() => null)) !== null;
}

function getFailureOutcome({ error, message }: StoreFailure): UpgradeOutcome {
  return error === "cancelled" || error === "pending" ? { status: error } : { status: "failed", message };
}
