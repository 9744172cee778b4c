/** iOS identifies a file's type by `uti`, and Android by `mimeType`. */
export const FILE_TYPES = {
  csv: { mimeType: "text/csv", uti: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", uti: "public.json" },
  ics: { mimeType: "text/calendar", uti: "com.apple.ical.ics" },
};

export type OutgoingFile = { baseName: string; extension: keyof typeof FILE_TYPES; content: string };
export type PickedFile = { byteCount: number; readText(): Promise<string> };

export type Files = {
  /** Opens the share sheet. It also resolves when the keeper cancels, so it never proves delivery. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null when the keeper cancels. */
  pickFile(): Promise<PickedFile | null>;
};
