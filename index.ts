import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/App";
import type { Services } from "@/contexts/ServicesContext";
import { createCachedSpeciesExtras } from "@/lib/catalog/speciesExtras";
import { createStoreBilling } from "@/services/billing";
import { openDatabase } from "@/services/database";
import { deviceFiles } from "@/services/files";
import { createId } from "@/services/ids";
import { NativeDateTimePicker } from "@/services/NativeDateTimePicker";
import { createNotifeeReminders } from "@/services/reminders";

const services: Services = {
  openDatabase,
  createId,
  createSpeciesExtras: createCachedSpeciesExtras,
  reminders: createNotifeeReminders(),
  billing: createStoreBilling(),
  files: deviceFiles,
  DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
