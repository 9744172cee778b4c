import type { Incubation } from "./schema";

/** Returns the name of the incubator or the broody bird, which is optional for a bird. */
export function getIncubatorLabel({ incubatorName }: Pick<Incubation, "incubatorName">): string {
  return incubatorName || "Broody bird";
}

/** Returns "Incubator A · Run 12". */
export function formatRunName(incubation: Pick<Incubation, "incubatorName" | "runNumber">): string {
  return `${getIncubatorLabel(incubation)} · Run ${incubation.runNumber}`;
}

/** Returns "Run 12 – Incubator A", the form used in reminders and calendar events. */
export function formatRunReference(incubation: Pick<Incubation, "incubatorName" | "runNumber">): string {
  return `Run ${incubation.runNumber} – ${getIncubatorLabel(incubation)}`;
}
