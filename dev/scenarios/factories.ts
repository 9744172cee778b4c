import { getVariety } from "@/lib/catalog/catalog";
import { getLocalInstant, type IsoDate } from "@/lib/dates/calendarDate";
import { deriveFertileCount } from "@/lib/incubation/counts";
import { getInitialFields, getVarietySettings } from "@/lib/incubation/newIncubation";
import type { Incubation } from "@/lib/incubation/schema";
import type { Candling, NoteEntry, Weighing } from "@/lib/log/entries";

let idCount = 0;

export function createSequentialId(): string {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`;
}

/** Returns an active run with its variety's defaults: 12 chicken eggs in Incubator A, set on 2025-03-01. */
export function buildIncubation(overrides: Partial<Incubation> = {}): Incubation {
  const { varietyId = "chicken", setDate = "2025-03-01", eggsFertile = null } = overrides;
  return deriveFertileCount({
    ...getInitialFields(createSequentialId(), getLocalInstant(setDate, "08:00")),
    ...getVarietySettings(getVariety(varietyId)),
    incubatorName: "Incubator A",
    setDate,
    eggsSet: 12,
    isFertileCountManual: eggsFertile !== null,
    ...overrides,
  });
}

export function buildArchivedIncubation(overrides: Partial<Incubation> = {}): Incubation {
  const incubation = buildIncubation(overrides);
  return { ...incubation, status: "archived", archivedAt: incubation.updatedAt };
}

export function buildCandling(date: IsoDate, clearCount: number, stoppedCount: number): Candling {
  return { id: createSequentialId(), kind: "candling", date, clearCount, stoppedCount, note: "" };
}

export function buildWeighing(date: IsoDate, totalWeightGrams: number, eggCount = 1): Weighing {
  return { id: createSequentialId(), kind: "weighing", date, totalWeightGrams, eggCount };
}

export function buildNote(date: IsoDate, note: string): NoteEntry {
  return { id: createSequentialId(), kind: "note", date, note };
}
