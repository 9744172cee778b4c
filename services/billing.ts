import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from "expo-iap";
import {
  PRODUCT_ID,
  type Billing,
  type OwnershipResult,
  type Product,
  type PurchaseResult,
  type StoreFailure,
} from "@/lib/billing/billing";

const PURCHASE_REQUEST = { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } };

const ERRORS_BY_CODE: Partial<Record<ErrorCode, StoreFailure["error"]>> = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.DeferredPayment]: "pending",
  [ErrorCode.Pending]: "pending",
  [ErrorCode.AlreadyOwned]: "alreadyOwned",
};

const PENDING_RESULT: StoreFailure = { ok: false, error: "pending", message: "The purchase is waiting for approval." };
const INCOMPLETE_RESULT: StoreFailure = {
  ok: false,
  error: "failed",
  message: "The store didn't complete the purchase. Try again.",
};

export function createStoreBilling(): Billing {
  /** `finishTransaction` takes the store's whole purchase object, while the app only handles its token. */
  const purchasesByToken = new Map<string, Purchase>();

  /** Returns null for another product, a refunded purchase or an unknown state. */
  function readPurchase(purchase: Purchase): PurchaseResult | null {
    const isRefunded = "revocationDateIOS" in purchase && Boolean(purchase.revocationDateIOS);
    if (purchase.productId !== PRODUCT_ID || isRefunded) return null;
    if (purchase.purchaseState === "pending") return PENDING_RESULT;
    if (purchase.purchaseState !== "purchased") return null;

    const purchaseToken = purchase.purchaseToken ?? purchase.id;
    purchasesByToken.set(purchaseToken, purchase);
    return { ok: true, purchaseToken };
  }

  async function findPurchase(): Promise<PurchaseResult | null> {
    const results = (await getAvailablePurchases()).flatMap((purchase) => readPurchase(purchase) ?? []);
    return results.find((result) => result.ok) ?? results[0] ?? null;
  }

  /** Settles with whichever comes first: an event, or the result of the request. A failure can produce both. */
  async function runPurchaseFlow(): Promise<PurchaseResult> {
    const subscriptions: { remove: () => void }[] = [];
    const eventResult = new Promise<PurchaseResult>((resolve) => {
      subscriptions.push(
        purchaseErrorListener((error) => resolve(createFailure(error))),
        purchaseUpdatedListener((purchase) => {
          const result = readPurchase(purchase);
          if (result) resolve(result);
        }),
      );
    });
    // iOS suppresses the event of a transaction that it has reported before, so the request also queries ownership.
    const requestResult = requestPurchase({ type: "in-app", request: PURCHASE_REQUEST }).then(findPurchase);

    try {
      return (await Promise.race([eventResult, requestResult])) ?? INCOMPLETE_RESULT;
    } finally {
      for (const subscription of subscriptions) subscription.remove();
    }
  }

  async function readOwnership(): Promise<OwnershipResult> {
    return (await findPurchase()) ?? { ok: true, purchaseToken: null };
  }

  return {
    getProduct,
    buyProduct: () => connectToStore().then(runPurchaseFlow).catch(createFailure),
    queryPurchase: () => connectToStore().then(readOwnership).catch(createFailure),
    restorePurchase: () => connectToStore().then(refreshPurchases).then(readOwnership).catch(createFailure),

    async finishPurchase(purchaseToken) {
      const purchase = purchasesByToken.get(purchaseToken);
      if (!purchase || ("isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid)) return;
      await finishTransaction({ purchase, isConsumable: false });
    },

    subscribeToPurchases(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        const result = readPurchase(purchase);
        if (result?.ok) listener(result.purchaseToken);
      });
      return () => subscription.remove();
    },
  };
}

/** `initConnection` returns at once when connected. It rejects on Android and resolves false on iOS when it fails. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error("Purchases are turned off on this phone.");
}

async function refreshPurchases(): Promise<void> {
  // On iOS a cancelled sign-in rejects with a native exception's text, and without the cancellation code.
  await restorePurchases().catch((cause) => {
    throw new Error("The restore didn't finish. Check your connection and sign in to the store to try again.", {
      cause,
    });
  });
}

async function getProduct(): Promise<Product> {
  await connectToStore();
  const products = await fetchProducts({ skus: [PRODUCT_ID], type: "in-app" });
  // Android returns a placeholder with an empty price for an unknown product.
  const localizedPrice = products?.[0]?.displayPrice;
  if (!localizedPrice) throw new Error(`The store returned no price for product ${PRODUCT_ID}`);
  return { productId: PRODUCT_ID, localizedPrice };
}

function createFailure({ code, message }: { code?: ErrorCode; message: string }): StoreFailure {
  return { ok: false, error: ERRORS_BY_CODE[code ?? ErrorCode.Unknown] ?? "failed", message };
}
