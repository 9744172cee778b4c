import { EventEmitter } from "node:events";

export const { ErrorCode } = jest.requireActual("../../node_modules/expo-iap/build/types");

export const storeEvents = new EventEmitter();
export const initConnection = jest.fn();
export const fetchProducts = jest.fn();
export const getAvailablePurchases = jest.fn();
export const requestPurchase = jest.fn();
export const finishTransaction = jest.fn();
export const restorePurchases = jest.fn();
export const purchaseUpdatedListener = (listener) => addListener("updated", listener);
export const purchaseErrorListener = (listener) => addListener("failed", listener);

function addListener(eventName, listener) {
  storeEvents.on(eventName, listener);
  return { remove: () => storeEvents.off(eventName, listener) };
}

/** Resets the double to a reachable store that lists no purchase. */
export function resetStore() {
  storeEvents.removeAllListeners();
  initConnection.mockReset().mockResolvedValue(true);
  fetchProducts.mockReset().mockResolvedValue([{ displayPrice: "$4.99" }]);
  getAvailablePurchases.mockReset().mockResolvedValue([]);
  finishTransaction.mockReset().mockResolvedValue(undefined);
  restorePurchases.mockReset().mockResolvedValue(undefined);
}

/** Makes the next request end in `purchase`. iOS emits no event for a transaction that it has reported before. */
export function completeNextRequest(purchase, { emitsEvent = true } = {}) {
  requestPurchase.mockImplementationOnce(async () => {
    getAvailablePurchases.mockResolvedValue([purchase]);
    if (emitsEvent) storeEvents.emit("updated", purchase);
    return null;
  });
}

/** Makes the next request both emit an error and reject with it. */
export function failNextRequest(code) {
  requestPurchase.mockImplementationOnce(async () => {
    const error = Object.assign(new Error("Message from the store"), { code });
    storeEvents.emit("failed", error);
    throw error;
  });
}
