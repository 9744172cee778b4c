import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "@/contexts/ServicesContext";
import type { Product } from "@/lib/billing/billing";
import { buyUpgrade, restoreUpgrade, type UpgradeOutcome } from "@/lib/billing/entitlement";
import { getOutcomeMessage, type OutcomeMessage } from "@/lib/billing/outcomeMessages";
import { queryKeys } from "./queryClient";
import { showToast, showWriteErrorToast } from "./toasts";
import { useBillingMutation } from "./useEntitlement";

type UpgradeState = {
  productQuery: UseQueryResult<Product>;
  /** Why the latest attempt did not unlock; null when there is nothing to say. */
  message: OutcomeMessage | null;
  isBuying: boolean;
  isRestoring: boolean;
  buyProduct: () => void;
  restorePurchase: () => void;
};

export function useUpgrade(): UpgradeState {
  const { billing } = useServices();
  const productQuery = useQuery({ queryKey: queryKeys.product, queryFn: () => billing.getProduct(), gcTime: 0 });
  const purchase = useBillingMutation(buyUpgrade);
  const restore = useBillingMutation(restoreUpgrade);
  const [attemptMessage, setAttemptMessage] = useState<OutcomeMessage | null>(null);

  function handleOutcome(outcome: UpgradeOutcome): void {
    const message = getOutcomeMessage(outcome);
    // A success may close the screen, so it goes to a toast.
    if (message?.type === "success") showToast(message.type, message.text);
    else setAttemptMessage(message);
  }

  function runAttempt(attempt: () => Promise<UpgradeOutcome>): void {
    setAttemptMessage(null);
    attempt().then(handleOutcome, showWriteErrorToast);
  }

  return {
    productQuery,
    message: attemptMessage ?? (productQuery.isError ? getOutcomeMessage({ status: "unreachable" }) : null),
    isBuying: purchase.isPending,
    isRestoring: restore.isPending,
    buyProduct: () => runAttempt(purchase.mutateAsync),
    restorePurchase: () => runAttempt(restore.mutateAsync),
  };
}
