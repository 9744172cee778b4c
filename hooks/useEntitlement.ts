import { useMutation, useQuery, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useConnection } from "@/contexts/ConnectionContext";
import { useServices } from "@/contexts/ServicesContext";
import { checkEntitlement, grantEntitlement, type BillingDependencies } from "@/lib/billing/entitlement";
import { readEntitlement } from "@/lib/database/entitlementTable";
import { queryKeys } from "./queryClient";
import { useAppStateChange } from "./useAppStateChange";

export function useIsUnlocked(): boolean {
  const connection = useConnection();
  const { data: isUnlocked = false } = useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: async () => (await connection.runQuery(readEntitlement))?.unlocked === true,
  });
  return isUnlocked;
}

/** Runs a billing operation, then refetches the entitlement. */
export function useBillingMutation<Result, Variables = void>(
  operation: (dependencies: BillingDependencies, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const connection = useConnection();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => operation({ connection, billing, getNow: () => new Date() }, variables),
    // Also refetches without observers: Upgrade acts on the cached value as soon as it mounts.
    onSettled: () => queryClient.refetchQueries({ queryKey: queryKeys.entitlement }),
  });
}

/** Checks the store in the background at launch and on foreground, and stores purchases that complete later. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { mutate: runCheck } = useBillingMutation(checkEntitlement);
  const { mutate: storePurchase } = useBillingMutation(grantEntitlement);

  useEffect(() => {
    // The subscription comes first, because connecting replays unfinished transactions.
    const unsubscribe = billing.subscribeToPurchases((purchaseToken) => storePurchase(purchaseToken));
    runCheck();
    return unsubscribe;
  }, [billing, runCheck, storePurchase]);
  useAppStateChange("active", runCheck);
}
