import { z } from "zod";
import { logEntrySchema } from "@/lib/log/entries";
import { findViolations } from "./consistency";
import {
  createIntegerSchema,
  DAY_LIMITS,
  EGG_COUNT_LIMITS,
  HUMIDITY_LIMITS,
  isoDateSchema,
  MAX_NAME_LENGTH,
  MAX_TURNING_TIME_COUNT,
  RUN_NUMBER_LIMITS,
  TEMPERATURE_LIMITS_F,
  timeOfDaySchema,
} from "./limits";
import { getTemperatureLimitMessage } from "./temperature";

const temperatureMessage = getTemperatureLimitMessage("F");
const temperatureSchema = z
  .number(temperatureMessage)
  .min(TEMPERATURE_LIMITS_F.min, temperatureMessage)
  .max(TEMPERATURE_LIMITS_F.max, temperatureMessage);
const humiditySchema = createIntegerSchema(HUMIDITY_LIMITS, " %");
const daySchema = createIntegerSchema(DAY_LIMITS);
const eggCountSchema = createIntegerSchema(EGG_COUNT_LIMITS);
const nameSchema = z.string().trim().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

const fieldsSchema = z.object({
  id: z.uuid(),
  method: z.enum(["incubator", "broody"]),
  /** For a broody run, the optional name of the bird. */
  incubatorName: nameSchema,
  runNumber: createIntegerSchema(RUN_NUMBER_LIMITS),
  /** May be absent from the current catalog, so the run also stores `varietyName`. */
  varietyId: z.string().min(1, "Choose a bird first."),
  varietyName: z.string().min(1),
  /** Empty when not recorded. */
  eggSource: nameSchema,
  setDate: isoDateSchema,
  incTempF: temperatureSchema,
  hatchTempF: temperatureSchema,
  incRH: humiditySchema,
  hatchRH: humiditySchema,
  candleDay: daySchema,
  stopRotationDay: daySchema,
  pipDay: daySchema,
  periodDays: daySchema,
  eggsSet: eggCountSchema,
  eggsFertile: eggCountSchema.nullable(),
  eggsHatched: eggCountSchema.nullable(),
  /** True when the keeper entered `eggsFertile`; otherwise it follows the candlings in `log`. */
  isFertileCountManual: z.boolean(),
  actualHatchDate: isoDateSchema.nullable(),
  /** In ascending date order. */
  log: z.array(logEntrySchema),
  hasSetReminder: z.boolean(),
  /** Times of the daily hand-turning reminders; empty when they are off. */
  turningTimes: z.array(timeOfDaySchema).max(MAX_TURNING_TIME_COUNT),
  /** Time of the daily cool-and-mist reminder; null when it is off. */
  coolingTime: timeOfDaySchema.nullable(),
  status: z.enum(["active", "archived"]),
  archivedAt: z.iso.datetime().nullable(),
  clonedFromId: z.uuid().nullable(),
  notificationIds: z.array(z.string()),
  createdAt: z.iso.datetime(),
  /** Changed only by a keeper's edit: restoring a backup compares it to choose the newer copy. */
  updatedAt: z.iso.datetime(),
});

export type Incubation = z.infer<typeof fieldsSchema>;
export type IncubationField = keyof Incubation;
export type IncubationMethod = Incubation["method"];
export type Targets = Pick<Incubation, "incTempF" | "hatchTempF" | "incRH" | "hatchRH">;
export type Offsets = Pick<Incubation, "candleDay" | "stopRotationDay" | "pipDay" | "periodDays">;
export type EggCounts = Pick<Incubation, "eggsSet" | "eggsFertile" | "eggsHatched">;
export type FieldErrors = Partial<Record<IncubationField, string>>;

export const INCUBATION_FIELDS = fieldsSchema.keyof().options;

/** The one definition of a valid run, used by the forms, every write and a restored backup. */
export const incubationSchema = fieldsSchema.superRefine((incubation, context) => {
  for (const violation of findViolations(incubation)) context.addIssue({ code: "custom", ...violation });
});

/** Returns the first error message for each invalid field of `incubation`. */
export function findFieldErrors(incubation: Incubation): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of incubationSchema.safeParse(incubation).error?.issues ?? []) {
    errors[issue.path[0] as IncubationField] ??= issue.message;
  }
  return errors;
}
