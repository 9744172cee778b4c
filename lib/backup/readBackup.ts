import type { z } from "zod";
import type { PickedFile } from "@/lib/files/files";
import { BACKUP_FORMAT, BACKUP_VERSION, backupHeaderSchema, backupSchema, type Backup } from "./format";

const MAX_MEGABYTES = 50;

/** `message` tells the keeper why the file was refused. */
type ReadResult = { ok: true; backup: Backup } | { ok: false; message: string };

const MESSAGES = {
  tooLarge: `This file is over ${MAX_MEGABYTES} MB, which is too large for a Pipwell backup.`,
  empty: "This file is empty. Save or download the backup again.",
  foreign: "This isn't a Pipwell backup. Choose a .json file made with “Back up everything”.",
  truncated: "This backup is incomplete or damaged. Save or download it again.",
  newerVersion: "This backup was made by a newer Pipwell. Update the app to restore it.",
  duplicateRun: "This backup is damaged: it lists the same run twice.",
};

/** Reads and validates the whole of `file`. */
export async function readBackup(file: PickedFile): Promise<ReadResult> {
  if (file.byteCount > MAX_MEGABYTES * 1_000_000) return { ok: false, message: MESSAGES.tooLarge };

  // `trim` also removes the byte order mark that some editors add.
  const text = (await file.readText()).trim();
  if (text === "") return { ok: false, message: MESSAGES.empty };

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { ok: false, message: text.includes(BACKUP_FORMAT) ? MESSAGES.truncated : MESSAGES.foreign };
  }
  return validateBackup(json);
}

function validateBackup(json: unknown): ReadResult {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { ok: false, message: MESSAGES.foreign };
  if (header.data.version > BACKUP_VERSION) return { ok: false, message: MESSAGES.newerVersion };

  const { data: backup, error } = backupSchema.safeParse(json);
  if (error) return { ok: false, message: describeInvalidValue(error) };

  const ids = new Set(backup.incubations.map((incubation) => incubation.id));
  return ids.size === backup.incubations.length ? { ok: true, backup } : { ok: false, message: MESSAGES.duplicateRun };
}

function describeInvalidValue({ issues }: z.ZodError): string {
  const [section, index, field] = issues[0]?.path ?? [];
  if (section === "preferences") return "This backup is damaged: its settings aren't valid.";
  if (typeof index !== "number") return "This backup is damaged: its list of runs is missing.";
  return `This backup is damaged: “${String(field)}” isn't valid in record ${index + 1}.`;
}
