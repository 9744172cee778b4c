import { createContext, type ComponentType } from "react";
import type { Billing } from "@/lib/billing/billing";
import type { SpeciesExtras } from "@/lib/catalog/speciesExtras";
import type { Connection } from "@/lib/database/connection";
import type { Database } from "@/lib/database/database";
import type { Files } from "@/lib/files/files";
import type { Reminders } from "@/lib/reminders/reminders";
import { useRequiredContext } from "./useRequiredContext";

/** The picker is mounted while it is open. It renders inline, or opens a dialog and calls `onClose` afterwards. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  label: string;
  /** YYYY-MM-DD or HH:mm, according to `mode`. */
  value: string;

  colorScheme: "light" | "dark";
  accentColor: string;
  onChange: (value: string) => void;
  onClose: () => void;
};

/** The platform bindings that an entry point passes to `App`. */
export type Services = {
  openDatabase: () => Promise<Database>;
  createId: () => string;
  createSpeciesExtras: (connection: Connection) => SpeciesExtras;
  reminders: Reminders;
  billing: Billing;
  files: Files;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
