import type { Variety } from "@/lib/catalog/variety";
import { getLocalDate } from "@/lib/dates/calendarDate";
import type { Incubation, Offsets, Targets } from "./schema";

/** The fields that a run copies from its variety, so that a catalog change never alters the run. */
export type VarietySettings = Targets & Offsets & Pick<Incubation, "varietyId" | "varietyName">;

/** The remaining fields of a run. */
export type RunFields = Omit<Incubation, keyof VarietySettings>;

export function getVarietySettings(variety: Variety): VarietySettings {
  return {
    varietyId: variety.id,
    varietyName: variety.commonName,
    incTempF: variety.incTempF,
    hatchTempF: variety.hatchTempF,
    incRH: variety.incRH,
    hatchRH: variety.hatchRH,
    candleDay: variety.candleDay,
    stopRotationDay: variety.stopRotationDay,
    pipDay: variety.pipDay,
    periodDays: variety.periodDays,
  };
}

/** Returns the fields of a run created at `now` that do not depend on its variety. */
export function getInitialFields(id: string, now: Date): RunFields {
  return {
    id,
    method: "incubator",
    incubatorName: "My incubator",
    runNumber: 1,
    eggSource: "",
    setDate: getLocalDate(now),
    eggsSet: 0,
    eggsFertile: null,
    eggsHatched: null,
    isFertileCountManual: false,
    actualHatchDate: null,
    log: [],
    hasSetReminder: false,
    turningTimes: [],
    coolingTime: null,
    status: "active",
    archivedAt: null,
    clonedFromId: null,
    notificationIds: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}
