import type { Incubation } from "@/lib/incubation/schema";
import type { LogEntry } from "@/lib/log/entries";
import { useRootNavigation } from "@/navigation/useRootNavigation";

/** Returns the handler that opens `entry` for editing, or undefined when its run is archived and read-only. */
export function useOpenLogEntry({ id: incubationId, status }: Incubation, entry: LogEntry): (() => void) | undefined {
  const navigation = useRootNavigation();
  if (status === "archived") return undefined;

  return () => {
    if (entry.kind === "candling") navigation.navigate("CandlingForm", { incubationId, entry });
    else if (entry.kind === "weighing") navigation.navigate("WeighingForm", { incubationId, entry });
    else navigation.navigate("NoteForm", { incubationId, entry });
  };
}
