import { PRODUCT_ID } from "@/lib/billing/billing";
import { buyUpgrade, checkEntitlement, grantEntitlement, restoreUpgrade } from "@/lib/billing/entitlement";
import { readEntitlement } from "@/lib/database/entitlementTable";
import { createStoreBilling } from "@/services/billing";
import * as store from "./iapDouble";
import { openTestConnection } from "../support/database";

jest.mock("expo-iap", () => jest.requireActual("./iapDouble"));

const PURCHASE = {
  id: "1",
  productId: PRODUCT_ID,
  purchaseState: "purchased",
  purchaseToken: "token",
  isAcknowledgedAndroid: false,
};

let dependencies;

beforeEach(async () => {
  store.resetStore();
  dependencies = { ...(await openTestConnection()), billing: createStoreBilling(), getNow: () => new Date() };
});

async function isUnlocked() {
  return (await readEntitlement(dependencies.database))?.unlocked === true;
}

test.each([[[]], [[{ displayPrice: "" }]]])("getProduct rejects the product list %j", async (products) => {
  store.fetchProducts.mockResolvedValue(products);

  await expect(dependencies.billing.getProduct()).rejects.toThrow("no price");
});

test("a cancelled sign-in during Restore shows no native exception text", async () => {
  store.restorePurchases.mockRejectedValue(new Error("UnexpectedException: PurchaseError"));

  expect((await restoreUpgrade(dependencies)).message).toMatch(/^The restore didn't finish/);
});

test("the check of a free install requests no price", async () => {
  await checkEntitlement(dependencies);

  expect(store.fetchProducts).not.toHaveBeenCalled();
});

test("Restore reports an unreachable store, not an absent purchase", async () => {
  store.fetchProducts.mockRejectedValue(new Error("network-error"));

  expect(await restoreUpgrade(dependencies)).toEqual({ status: "unreachable" });
});

describe("buying", () => {
  test.each([true, false])("unlocks when emitsEvent is %j", async (emitsEvent) => {
    store.completeNextRequest(PURCHASE, { emitsEvent });

    expect(await buyUpgrade(dependencies)).toEqual({ status: "purchased" });
    expect(await isUnlocked()).toBe(true);
  });

  test("does not finish the transaction unless the entitlement was written", async () => {
    store.completeNextRequest(PURCHASE);
    jest.spyOn(dependencies.database, "runAsync").mockRejectedValue(new Error("SQLITE_FULL"));

    await expect(buyUpgrade(dependencies)).rejects.toThrow("SQLITE_FULL");
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test("a pending purchase does not unlock", async () => {
    store.completeNextRequest({ ...PURCHASE, purchaseState: "pending" });

    expect(await buyUpgrade(dependencies)).toEqual({ status: "pending" });
    expect(await isUnlocked()).toBe(false);
  });

  test.each([
    ["user-cancelled", { status: "cancelled" }],
    ["deferred-payment", { status: "pending" }],
    ["network-error", { status: "failed", message: "Message from the store" }],
  ])("settles once when the error %s both rejects and emits", async (code, expectedOutcome) => {
    store.failNextRequest(code);

    expect(await buyUpgrade(dependencies)).toEqual(expectedOutcome);
    expect(store.storeEvents.eventNames()).toEqual([]);
  });

  test("an already owned product unlocks", async () => {
    store.failNextRequest("already-owned");
    store.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await buyUpgrade(dependencies)).toEqual({ status: "alreadyOwned" });
    expect(await isUnlocked()).toBe(true);
  });

  test("a purchase approved later reaches the subscriber", () => {
    const listener = jest.fn();
    dependencies.billing.subscribeToPurchases(listener);

    store.storeEvents.emit("updated", { ...PURCHASE, purchaseState: "pending" });
    store.storeEvents.emit("updated", PURCHASE);

    expect(listener.mock.calls).toEqual([["token"]]);
  });

  test("a rejected acknowledgement still unlocks, and is retried at the next launch", async () => {
    store.completeNextRequest(PURCHASE);
    store.finishTransaction.mockRejectedValueOnce(new Error("service-disconnected"));
    expect(await buyUpgrade(dependencies)).toEqual({ status: "purchased" });

    await checkEntitlement({ ...dependencies, billing: createStoreBilling() });

    expect(store.finishTransaction).toHaveBeenNthCalledWith(2, { purchase: PURCHASE, isConsumable: false });
  });
});

describe("checking an unlocked install", () => {
  beforeEach(() => grantEntitlement({ ...dependencies, getNow: () => new Date("2025-01-01") }, "token"));

  test("only Restore calls the API that can ask for a sign-in", async () => {
    await checkEntitlement(dependencies);
    expect(store.restorePurchases).not.toHaveBeenCalled();

    await restoreUpgrade(dependencies);

    expect(store.restorePurchases).toHaveBeenCalledTimes(1);
  });

  test("does not acknowledge a purchase twice", async () => {
    store.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: true }]);

    await checkEntitlement(dependencies);

    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ["no purchase", []],
    ["a revoked purchase", [{ ...PURCHASE, revocationDateIOS: 1 }]],
  ])("clears the unlock when a reachable store lists %s", async (_description, purchases) => {
    store.getAvailablePurchases.mockResolvedValue(purchases);

    await checkEntitlement(dependencies);

    expect(await isUnlocked()).toBe(false);
  });

  test.each([
    ["the price request rejects", () => store.fetchProducts.mockRejectedValue(new Error("network-error"))],
    ["the price is empty", () => store.fetchProducts.mockResolvedValue([{ displayPrice: "" }])],
    ["the purchase query rejects", () => store.getAvailablePurchases.mockRejectedValue(new Error("service-error"))],
    ["the connection rejects", () => store.initConnection.mockRejectedValue(new Error("init-connection"))],
    ["the connection resolves false", () => store.initConnection.mockResolvedValue(false)],
  ])("keeps the unlock when %s", async (_description, configureStore) => {
    configureStore();

    await checkEntitlement(dependencies);

    expect(await isUnlocked()).toBe(true);
  });

  test("keeps a purchase that arrives during the check", async () => {
    store.getAvailablePurchases.mockImplementationOnce(async () => {
      await grantEntitlement(dependencies, "new-token");
      return [];
    });

    await checkEntitlement(dependencies);

    expect(await isUnlocked()).toBe(true);
  });
});
