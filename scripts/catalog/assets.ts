import type { CatalogSource, Variety } from "@/lib/catalog/variety";
import type { Tables } from "./readTables";
import { buildVarieties } from "./varieties";

/** Returns the content of each generated file in assets/, keyed by file name. */
export function renderAssets(tables: Tables): Record<string, string> {
  const varieties = buildVarieties(tables);
  return {
    // One record a line, so that a diff shows which varieties a table edit changed.
    "catalog.json": `[\n${varieties.map((variety) => JSON.stringify(variety)).join(",\n")}\n]\n`,
    "sources.json": `${JSON.stringify(selectCitedSources(tables, varieties), null, 2)}\n`,
  };
}

function selectCitedSources(tables: Tables, varieties: Variety[]): CatalogSource[] {
  const citedIds = new Set(varieties.flatMap((variety) => Object.values(variety.sourceIds).flat()));
  return [...tables.sources.rows.values()]
    .filter((source) => citedIds.has(source.id))
    .map(({ id, citation, url, licence }) => ({ id, citation, url, licence }));
}
