import sourcesJson from "@/assets/sources.json";
import type { CatalogSource, Variety } from "./variety";

const sources: CatalogSource[] = sourcesJson;

/** Returns the sources of `variety`, grouped by the figures that they support; without it, all sources. */
export function getSourceGroups(variety?: Variety): { title: string; items: CatalogSource[] }[] {
  if (!variety) return [{ title: "All sources", items: sources }];

  return [
    { title: "Incubation period", items: findSources(variety.sourceIds.period) },
    { title: "Incubator settings", items: findSources(variety.sourceIds.settings) },
    { title: "Eggs and clutch", items: findSources(variety.sourceIds.eggs) },
    { title: "Names", items: findSources(variety.sourceIds.names) },
  ];
}

function findSources(ids: string[]): CatalogSource[] {
  return sources.filter((source) => ids.includes(source.id));
}
