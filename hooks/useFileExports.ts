import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useConnection } from "@/contexts/ConnectionContext";
import { useServices } from "@/contexts/ServicesContext";
import { formatArchiveCsv } from "@/lib/archive/csv";
import { serializeBackup } from "@/lib/backup/format";
import { formatICalendar } from "@/lib/calendar/iCalendar";
import { readIncubations } from "@/lib/database/incubationTable";
import { getLocalDate } from "@/lib/dates/calendarDate";
import type { OutgoingFile } from "@/lib/files/files";
import type { Incubation } from "@/lib/incubation/schema";
import { getPreferences } from "@/stores/preferencesStore";
import { showToast } from "./toasts";

type ShareMutation<Variables = void> = UseMutationResult<void, Error, Variables>;

/** Shares the text from `createContent` as a dated file. It shares nothing when that is null. */
function useShareFile<Variables = void>(
  subject: string,
  extension: OutgoingFile["extension"],
  createContent: (variables: Variables) => Promise<string | null>,
): ShareMutation<Variables> {
  const { files } = useServices();
  return useMutation({
    // Android rejects concurrent shares; mutations with one scope run one at a time.
    scope: { id: "shareFile" },
    mutationFn: async (variables) => {
      const content = await createContent(variables);
      if (content === null) return;
      await files.shareFile({ baseName: `pipwell-${subject}-${getLocalDate(new Date())}`, extension, content });
    },
    onError: () => showToast("error", "Couldn't share the file. Check that your phone has free space, then try again."),
  });
}

export function useShareArchiveCsv(): ShareMutation {
  const connection = useConnection();
  return useShareFile("archive", "csv", async () => {
    const runs = await connection.runQuery((database) => readIncubations(database, "archived"));
    if (runs.length > 0) return formatArchiveCsv(runs);
    showToast("info", "There's nothing to export until you archive a run.");
    return null;
  });
}

export function useShareBackup(): ShareMutation {
  const connection = useConnection();
  return useShareFile("backup", "json", async () => {
    const incubations = await connection.runQuery(async (database) => [
      ...(await readIncubations(database, "active")),
      ...(await readIncubations(database, "archived")),
    ]);
    return serializeBackup({ preferences: getPreferences(), incubations }, new Date());
  });
}

export function useShareCalendar(): ShareMutation<Incubation[]> {
  return useShareFile("calendar", "ics", async (runs) => formatICalendar(runs, new Date()));
}
