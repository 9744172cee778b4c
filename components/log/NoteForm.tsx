import type { ReactNode } from "react";
import { FormScreen } from "@/components/form/FormScreen";
import { useEntryEditor } from "@/hooks/useEntryEditor";
import { useToday } from "@/hooks/useToday";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import type { Incubation } from "@/lib/incubation/schema";
import { findEntryErrors } from "@/lib/log/edits";
import type { NoteEntry } from "@/lib/log/entries";
import { EntryDateField } from "./EntryDateField";
import { NoteField } from "./NoteField";

type NoteFormProps = { incubation: Incubation; entry?: NoteEntry };

export function NoteForm({ incubation, entry }: NoteFormProps): ReactNode {
  const today = useToday();
  const { entryId, saveEntry, deleteEntry } = useEntryEditor(incubation.id, entry);
  const form = useValidatedForm<NoteEntry>(entry ?? { id: entryId, kind: "note", date: today, note: "" }, (values) =>
    findEntryErrors(incubation, trimNote(values), today),
  );

  return (
    <FormScreen form={form} title="Note" onSubmit={(values) => saveEntry(trimNote(values))} onDelete={deleteEntry}>
      <NoteField autoFocus={!entry} />
      <EntryDateField incubation={incubation} />
    </FormScreen>
  );
}

function trimNote(entry: NoteEntry): NoteEntry {
  return { ...entry, note: entry.note.trim() };
}
