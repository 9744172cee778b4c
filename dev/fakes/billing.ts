import { PRODUCT_ID, type Billing, type OwnershipResult, type StoreFailure } from "@/lib/billing/billing";
import type { OutcomeStore } from "./outcomes";

export const FAKE_PURCHASE_TOKEN = "fake-purchase-token";

const FAILURES = {
  cancelled: { ok: false, error: "cancelled", message: "The purchase was cancelled." },
  pending: { ok: false, error: "pending", message: "The purchase needs approval." },
  fails: { ok: false, error: "failed", message: "Your card was declined." },
  alreadyOwned: { ok: false, error: "alreadyOwned", message: "You already own this item." },
} satisfies Record<string, StoreFailure>;

export function createFakeBilling(outcomes: OutcomeStore): Billing {
  // Like the real stores, an unreachable one lists no purchase and reports no error.
  async function queryPurchase(): Promise<OwnershipResult> {
    const { store, ownership } = outcomes.getState();
    if (store === "unresponsive") return waitForever();
    return { ok: true, purchaseToken: store === "reachable" && ownership === "owned" ? FAKE_PURCHASE_TOKEN : null };
  }

  return {
    async getProduct() {
      const { store } = outcomes.getState();
      if (store === "unresponsive") return waitForever();
      if (store === "unreachable") throw new Error("Simulated network failure");
      return { productId: PRODUCT_ID, localizedPrice: "$4.99" };
    },
    async buyProduct() {
      const { purchase, ownership } = outcomes.getState();
      if (ownership !== "notOwned") return FAILURES.alreadyOwned;
      if (purchase === "unresponsive") return waitForever();
      if (purchase !== "succeeds") return FAILURES[purchase];
      outcomes.setState({ ownership: "owned" });
      return { ok: true, purchaseToken: FAKE_PURCHASE_TOKEN };
    },
    restorePurchase() {
      if (outcomes.getState().ownership === "ownedAfterRestore") outcomes.setState({ ownership: "owned" });
      return queryPurchase();
    },
    queryPurchase,
    finishPurchase: async () => undefined,
    subscribeToPurchases: (listener) =>
      outcomes.subscribe((current, previous) => {
        if (current.ownership === "owned" && previous.ownership === "notOwned") listener(FAKE_PURCHASE_TOKEN);
      }),
  };
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}
