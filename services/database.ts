import { openDatabaseAsync } from "expo-sqlite";
import type { Database } from "@/lib/database/database";

export function openDatabase(): Promise<Database> {
  return openDatabaseAsync("pipwell.db");
}
