import { serializeBackup } from "@/lib/backup/format";

export const BACKUP_PREFERENCES = { primaryUnit: "C", weightUnit: "oz", notifyTime: "06:30" };

export function createBackupText(incubations) {
  return serializeBackup({ preferences: BACKUP_PREFERENCES, incubations }, new Date("2025-04-01T00:00Z"));
}

export function createPickedFile(text) {
  return { byteCount: text.length, readText: async () => text };
}
