import { z } from "zod";
import { incubationSchema, type Incubation } from "@/lib/incubation/schema";
import { preferencesSchema, type Preferences } from "@/lib/preferences/preferences";

export const BACKUP_FORMAT = "pipwell-backup";
export const BACKUP_VERSION = 1;

/** The part of a backup that stays the same in every version. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

// Notification ids belong to one device, so a backup omits them.
const backupRunSchema = z.preprocess((run: object) => ({ ...run, notificationIds: [] }), incubationSchema);

export const backupSchema = z.object({ preferences: preferencesSchema, incubations: z.array(backupRunSchema) });

export type Backup = { preferences: Preferences; incubations: Incubation[] };

export function serializeBackup({ preferences, incubations }: Backup, now: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    preferences,
    incubations: incubations.map((incubation) => ({ ...incubation, notificationIds: undefined })),
  });
}
