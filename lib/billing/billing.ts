/** The id of the non-consumable product, in both stores. */
export const PRODUCT_ID = "unlimited_incubations";

export type Product = { productId: string; localizedPrice: string };

/** `message` is the store's own text. */
export type StoreFailure = { ok: false; error: "cancelled" | "pending" | "alreadyOwned" | "failed"; message: string };
export type PurchaseResult = { ok: true; purchaseToken: string } | StoreFailure;
/** A null `purchaseToken` means that the store lists no purchase, which an offline store does too. */
export type OwnershipResult = { ok: true; purchaseToken: string | null } | StoreFailure;

export type Billing = {
  /** Rejects when the store is unreachable or has no price for the product. */
  getProduct(): Promise<Product>;
  buyProduct(): Promise<PurchaseResult>;
  /** Refreshes the store account's purchases, which may ask the keeper to sign in. */
  restorePurchase(): Promise<OwnershipResult>;
  /** Reads the purchases that the device knows of, without any prompt. */
  queryPurchase(): Promise<OwnershipResult>;
  /** Tells the store that the purchase was delivered. Call it only after the entitlement is stored. */
  finishPurchase(purchaseToken: string): Promise<void>;
  /** Calls `listener` when a purchase completes, including one approved later. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (purchaseToken: string) => void): () => void;
};
