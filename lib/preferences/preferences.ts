import { z } from "zod";
import { timeOfDaySchema } from "@/lib/incubation/limits";

export const preferencesSchema = z.object({
  primaryUnit: z.enum(["F", "C"]),
  weightUnit: z.enum(["g", "oz"]),
  notifyTime: timeOfDaySchema,
});

export type Preferences = z.infer<typeof preferencesSchema>;
