import { useActionMenu, type MenuAction } from "@/contexts/ActionMenuContext";
import { useConnection } from "@/contexts/ConnectionContext";
import { FreeLimitError } from "@/lib/billing/freeLimit";
import { readIncubation } from "@/lib/database/incubationTable";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useArchiveIncubation, useDeleteIncubation, useUnarchiveIncubation } from "./useIncubationMutations";
import { useStartIncubation } from "./useStartIncubation";

type IncubationActions = {
  /** Archives the run and opens its result. Without a hatched count it first opens the form that asks for one. */
  finishIncubation: (incubationId: string) => void;
  getMenuActions: (incubation: Incubation) => MenuAction[];
};

/** `onDelete` runs when the keeper confirms a deletion, before the write, so that the run's screen can close. */
export function useIncubationActions(onDelete?: () => void): IncubationActions {
  const connection = useConnection();
  const navigation = useRootNavigation();
  const showActionMenu = useActionMenu();
  const startIncubation = useStartIncubation();
  const { mutate: archiveIncubation } = useArchiveIncubation();
  const { mutate: unarchiveIncubation } = useUnarchiveIncubation();
  const { mutate: deleteIncubation } = useDeleteIncubation();

  async function finishIncubation(incubationId: string): Promise<void> {
    // Reads the stored run, which includes a count that was typed just before the menu opened.
    const incubation = await connection.runQuery((database) => readIncubation(database, incubationId));
    if (incubation?.eggsHatched === null) return navigation.navigate("FinishForm", { incubationId });
    archiveIncubation(
      { id: incubationId },
      { onSuccess: () => navigation.navigate("IncubationDetail", { incubationId }) },
    );
  }

  function reactivateIncubation(incubationId: string): void {
    unarchiveIncubation(incubationId, {
      onError: (error) => {
        if (!(error instanceof FreeLimitError)) return;
        navigation.navigate("Upgrade", { blockedAction: { type: "unarchive", incubationId } });
      },
    });
  }

  function confirmDeletion(incubation: Incubation): void {
    function handleConfirm(): void {
      onDelete?.();
      deleteIncubation(incubation.id);
    }

    showActionMenu({
      title: "Delete this run?",
      message: `${formatRunName(incubation)} and its log will be gone for good.`,
      actions: [{ label: "Delete run", isDestructive: true, onSelect: handleConfirm }],
    });
  }

  function getMenuActions(incubation: Incubation): MenuAction[] {
    return [
      { label: "Clone", onSelect: () => startIncubation({ cloneSource: incubation }) },
      incubation.status === "active"
        ? { label: "Archive", onSelect: () => finishIncubation(incubation.id) }
        : { label: "Unarchive", onSelect: () => reactivateIncubation(incubation.id) },
      { label: "Delete", isDestructive: true, onSelect: () => confirmDeletion(incubation) },
    ];
  }

  return { finishIncubation, getMenuActions };
}
