import { useState } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { deleteLogEntry, saveLogEntry } from "@/lib/log/edits";
import type { LogEntry } from "@/lib/log/entries";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useEditRecords } from "./useIncubationMutations";

type EntryEditor = {
  entryId: string;
  saveEntry: (entry: LogEntry) => Promise<void>;
  /** Undefined for a new entry. */
  deleteEntry?: () => Promise<void>;
};

/** The writes of a log entry's form. Each closes the form when it succeeds. */
export function useEntryEditor(incubationId: string, storedEntry: LogEntry | undefined): EntryEditor {
  const navigation = useRootNavigation();
  const { createId } = useServices();
  const { mutateAsync: editRecords } = useEditRecords(incubationId);
  const [entryId] = useState(() => storedEntry?.id ?? createId());

  async function saveEntry(entry: LogEntry): Promise<void> {
    await editRecords((incubation) => saveLogEntry(incubation, entry));
    navigation.goBack();
  }

  async function deleteEntry(): Promise<void> {
    await editRecords((incubation) => deleteLogEntry(incubation, entryId));
    navigation.goBack();
  }

  return { entryId, saveEntry, deleteEntry: storedEntry && deleteEntry };
}
