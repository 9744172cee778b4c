import type { ReactNode } from "react";
import { showToast, showWriteErrorToast } from "@/hooks/toasts";
import { useBillingMutation, useIsUnlocked } from "@/hooks/useEntitlement";
import { restoreUpgrade, type UpgradeOutcome } from "@/lib/billing/entitlement";
import { getOutcomeMessage } from "@/lib/billing/outcomeMessages";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { TileRow } from "./TileRow";
import { TitledGroup } from "./TitledGroup";

export function AppSettings(): ReactNode {
  const navigation = useRootNavigation();
  const isUnlocked = useIsUnlocked();
  const { mutateAsync: restorePurchase, isPending: isRestoring } = useBillingMutation(restoreUpgrade);

  return (
    <TitledGroup title="Pipwell">
      <TileRow
        icon="infinite"
        tileColor="pink"
        title="Unlimited incubations"
        value={isUnlocked ? "Unlocked" : "Upgrade"}
        onPress={() => navigation.navigate("Upgrade", {})}
      />
      <TileRow
        icon="refresh"
        tileColor="grey"
        title="Restore purchases"
        isBusy={isRestoring}
        onPress={() => restorePurchase().then(showOutcome, showWriteErrorToast)}
      />
      <TileRow
        icon="information"
        tileColor="grey"
        title="About and sources"
        onPress={() => navigation.navigate("About")}
      />
    </TitledGroup>
  );
}

function showOutcome(outcome: UpgradeOutcome): void {
  const message = getOutcomeMessage(outcome);
  if (message) showToast(message.type, message.text);
}
