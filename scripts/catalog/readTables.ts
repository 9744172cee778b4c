import { readFileSync } from "node:fs";
import path from "node:path";
import type { z } from "zod";
import type { CatalogSource } from "@/lib/catalog/variety";
import {
  type BreedRow,
  breedRowSchema,
  familyRowSchema,
  groupRowSchema,
  type ProfileRow,
  profileRowSchema,
  sourceRowSchema,
  type SpeciesRow,
  speciesRowSchema,
} from "./rowSchemas";
import { parseTable, type Table } from "./table";

export type Tables = {
  groups: Table<{ name: string }>;
  families: Table<{ name: string; order: string }>;
  sources: Table<CatalogSource>;
  profiles: Table<ProfileRow>;
  species: Table<SpeciesRow>;
  breeds: Table<BreedRow>;
};

export function readTables(tableDirectory: string): Tables {
  function readTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Table<Row> {
    return parseTable(fileName, readFileSync(path.join(tableDirectory, fileName), "utf8"), rowSchema);
  }

  return {
    groups: readTable("groups.csv", groupRowSchema),
    families: readTable("families.csv", familyRowSchema),
    sources: readTable("sources.csv", sourceRowSchema),
    profiles: readTable("profiles.csv", profileRowSchema),
    species: readTable("species.csv", speciesRowSchema),
    breeds: readTable("breeds.csv", breedRowSchema),
  };
}
