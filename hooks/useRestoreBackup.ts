import { useMutation } from "@tanstack/react-query";
import { useActionMenu } from "@/contexts/ActionMenuContext";
import { useConnection } from "@/contexts/ConnectionContext";
import { useReminderState } from "@/contexts/ReminderContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Backup } from "@/lib/backup/format";
import { readBackup } from "@/lib/backup/readBackup";
import { describeRestorePlan, planRestore } from "@/lib/backup/restore";
import { updatePreferences } from "@/stores/preferencesStore";
import { showToast } from "./toasts";
import { useRestoreRuns } from "./useIncubationMutations";

/** `startRestore` picks a file, validates it, says what would change, and restores it once the keeper confirms. */
export function useRestoreBackup(): { startRestore: () => void; isRestoring: boolean } {
  const connection = useConnection();
  const { files } = useServices();
  const { requestPermission } = useReminderState();
  const showActionMenu = useActionMenu();
  const { mutateAsync: restoreRuns } = useRestoreRuns();

  const restore = useMutation({
    mutationFn: async ({ incubations, preferences }: Backup) => {
      await restoreRuns(incubations);
      updatePreferences(preferences);
      showToast("success", "Backup restored");
      if (incubations.some((incubation) => incubation.status === "active")) requestPermission();
    },
  });

  const preview = useMutation({
    mutationFn: async () => {
      const file = await files.pickFile();
      if (!file) return;
      const result = await readBackup(file);
      if (!result.ok) return showToast("error", result.message);

      const plan = await connection.runQuery((database) => planRestore(database, result.backup.incubations));
      showActionMenu({
        title: "Restore this backup?",
        message: describeRestorePlan(plan),
        actions: [{ label: "Restore", onSelect: () => restore.mutate(result.backup) }],
      });
    },
    onError: () => showToast("error", "Couldn't read that file as text. Choose a Pipwell backup saved on this phone."),
  });

  return { startRestore: preview.mutate, isRestoring: preview.isPending || restore.isPending };
}
