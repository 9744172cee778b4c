import { z } from "zod";
import { createIntegerSchema, EGG_COUNT_LIMITS, isoDateSchema } from "@/lib/incubation/limits";

const MAX_NOTE_LENGTH = 2000;
const MAX_WEIGHT_GRAMS = 1_000_000;

const noteSchema = z.string().max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);
const entryFields = { id: z.uuid(), date: isoDateSchema };

const candlingSchema = z.object({
  ...entryFields,
  kind: z.literal("candling"),
  /** Eggs removed at this candling that never started. */
  clearCount: createIntegerSchema(EGG_COUNT_LIMITS),
  /** Eggs removed at this candling whose embryo stopped. They still count as fertile. */
  stoppedCount: createIntegerSchema(EGG_COUNT_LIMITS),
  note: noteSchema,
});

const weighingSchema = z.object({
  ...entryFields,
  kind: z.literal("weighing"),
  totalWeightGrams: z
    .number("Enter the weight as a number.")
    .positive("Enter a weight above zero.")
    .max(MAX_WEIGHT_GRAMS, "That is too heavy for a batch of eggs."),
  eggCount: createIntegerSchema({ ...EGG_COUNT_LIMITS, min: 1 }),
});

const noteEntrySchema = z.object({
  ...entryFields,
  kind: z.literal("note"),
  note: noteSchema.min(1, "Write a note first."),
});

export const logEntrySchema = z.discriminatedUnion("kind", [candlingSchema, weighingSchema, noteEntrySchema]);

export type LogEntry = z.infer<typeof logEntrySchema>;
export type Candling = z.infer<typeof candlingSchema>;
export type Weighing = z.infer<typeof weighingSchema>;
export type NoteEntry = z.infer<typeof noteEntrySchema>;

export function getCandlings(log: LogEntry[]): Candling[] {
  return log.filter((entry) => entry.kind === "candling");
}

export function getWeighings(log: LogEntry[]): Weighing[] {
  return log.filter((entry) => entry.kind === "weighing");
}

/** Returns the eggs removed over all candlings in `log`. */
export function sumRemovedEggs(log: LogEntry[]): Pick<Candling, "clearCount" | "stoppedCount"> {
  const candlings = getCandlings(log);
  return {
    clearCount: candlings.reduce((total, candling) => total + candling.clearCount, 0),
    stoppedCount: candlings.reduce((total, candling) => total + candling.stoppedCount, 0),
  };
}
