import Papa from "papaparse";
import {
  breedRowSchema,
  familyRowSchema,
  groupRowSchema,
  profileRowSchema,
  sourceRowSchema,
  speciesRowSchema,
} from "@/scripts/catalog/rowSchemas";
import { parseTable } from "@/scripts/catalog/table";

const SOURCE_ROWS = ["avilist", "manual", "database", "hatchery", "forum"].map((id) => ({
  id,
  citation: id,
  url: "",
  licence: "",
}));
const PROFILE_ROW = {
  id: "waterfowl",
  incTempF: "99.5",
  incTempRangeF: "99-100",
  incRH: "55",
  incRHRange: "45-63",
  hatchTempF: "98.5",
  hatchTempRangeF: "98-100",
  hatchRH: "75",
  hatchRHRange: "60-84",
  weightLossRange: "13-17",
  sources: "manual",
  publishedFor: "duck",
};
const SPECIES_ROW = {
  id: "duck",
  name: "Duck",
  aliases: "",
  description: "Any breed",
  group: "Duck",
  family: "Anatidae",
  scientificName: "Anas platyrhynchos",
  profile: "waterfowl",
  periodDays: "28",
  shortestPeriodDays: "28",
  periodBasis: "keeper",
  periodSources: "manual",
  clutchSize: "4-18",
  eggWeightGrams: "54",
  eggSources: "database",
  shell: "paleGreen",
};
const BREED_ROW = {
  id: "cayuga",
  name: "Cayuga",
  aliases: "",
  species: "duck",
  eggsPerYear: "",
  eggWeightGrams: "",
  shell: "",
  sources: "hatchery",
  scientificName: "",
  periodDays: "",
  periodSources: "",
};

/** Parses tables of one profile, one species and one breed, with the given cells replaced. */
export function buildTables({ profile = {}, species = {}, breed = {} } = {}) {
  return {
    groups: parseTable("groups.csv", "name\nDuck", groupRowSchema),
    families: parseTable("families.csv", "name,order\nAnatidae,Anseriformes", familyRowSchema),
    sources: parseTable("sources.csv", Papa.unparse(SOURCE_ROWS), sourceRowSchema),
    profiles: parseTable("profiles.csv", Papa.unparse([{ ...PROFILE_ROW, ...profile }]), profileRowSchema),
    species: parseTable("species.csv", Papa.unparse([{ ...SPECIES_ROW, ...species }]), speciesRowSchema),
    breeds: parseTable("breeds.csv", Papa.unparse([{ ...BREED_ROW, ...breed }]), breedRowSchema),
  };
}
