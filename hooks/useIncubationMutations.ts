import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useConnection } from "@/contexts/ConnectionContext";
import { restoreRuns } from "@/lib/backup/restore";
import { FreeLimitError } from "@/lib/billing/freeLimit";
import type { Database } from "@/lib/database/database";
import { deleteIncubation } from "@/lib/database/incubationTable";
import {
  archiveIncubation,
  createIncubation,
  editIncubation,
  unarchiveIncubation,
  type IncubationEdit,
} from "@/lib/incubation/lifecycle";
import type { Incubation } from "@/lib/incubation/schema";
import { queryKeys } from "./queryClient";
import { showToast, showWriteErrorToast } from "./toasts";

type Mutation<Variables> = UseMutationResult<void, Error, Variables>;

// Neither refetches the list of archived runs. The usage history does scan every run, so count edits omit it.
const RECORD_QUERY_KEYS = [queryKeys.incubationById, queryKeys.activeIncubations];
const SETTINGS_QUERY_KEYS = [...RECORD_QUERY_KEYS, queryKeys.usageHistory];

/** Runs `write` in a transaction, then refetches the queries under `invalidatedKeys`. A failure shows a toast. */
function useDatabaseMutation<Variables>(
  invalidatedKeys: string[][],
  write: (database: Database, variables: Variables) => Promise<void>,
  successMessage?: string,
): Mutation<Variables> {
  const connection = useConnection();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKeys.incubations,
    mutationFn: (variables) => connection.runTransaction((database) => write(database, variables)),
    onSuccess: async () => {
      await Promise.all(invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
      if (successMessage) showToast("success", successMessage);
    },
    onError: (error) => {
      // The caller handles FreeLimitError by opening Upgrade.
      if (!(error instanceof FreeLimitError)) showWriteErrorToast();
    },
  });
}

export function useCreateIncubation(): Mutation<Incubation> {
  return useDatabaseMutation(SETTINGS_QUERY_KEYS, (database, incubation) =>
    createIncubation(database, incubation, new Date()),
  );
}

/** Edits the fields of the incubation form. */
export function useEditSettings(id: string): Mutation<IncubationEdit> {
  return useDatabaseMutation(SETTINGS_QUERY_KEYS, (database, edit) => editIncubation(database, id, edit, new Date()));
}

/** Edits the egg counts or the log. */
export function useEditRecords(id: string): Mutation<IncubationEdit> {
  return useDatabaseMutation(RECORD_QUERY_KEYS, (database, edit) => editIncubation(database, id, edit, new Date()));
}

/** Archives a run, after applying `edit` to it in the same transaction. */
export function useArchiveIncubation(): Mutation<{ id: string; edit?: IncubationEdit }> {
  return useDatabaseMutation(
    [queryKeys.incubations],
    async (database, { id, edit }) => {
      if (edit) await editIncubation(database, id, edit, new Date());
      await archiveIncubation(database, id, new Date());
    },
    "Moved to the archive",
  );
}

export function useUnarchiveIncubation(): Mutation<string> {
  return useDatabaseMutation(
    [queryKeys.incubations],
    (database, id) => unarchiveIncubation(database, id, new Date()),
    "Moved back to Active",
  );
}

export function useDeleteIncubation(): Mutation<string> {
  return useDatabaseMutation([queryKeys.incubations], deleteIncubation, "Run deleted");
}

export function useRestoreRuns(): Mutation<Incubation[]> {
  return useDatabaseMutation([queryKeys.incubations], restoreRuns);
}
