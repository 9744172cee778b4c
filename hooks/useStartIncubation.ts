import { useConnection } from "@/contexts/ConnectionContext";
import { canActivateIncubation } from "@/lib/billing/freeLimit";
import type { FormTemplate } from "@/lib/incubation/formValues";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { showToast } from "./toasts";

/** Returns a function that opens the form for a new run, or Upgrade when the free limit is reached. */
export function useStartIncubation(): (template?: FormTemplate) => void {
  const connection = useConnection();
  const navigation = useRootNavigation();

  return (template) => {
    connection.runQuery(canActivateIncubation).then(
      (canActivate) => {
        if (canActivate) navigation.navigate("IncubationForm", { template });
        else navigation.navigate("Upgrade", { blockedAction: { type: "create", template } });
      },
      () => showToast("error", "Couldn't read your records. Try again."),
    );
  };
}
