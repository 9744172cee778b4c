import { groupBy } from "@/lib/collections/groupBy";
import { findVariety, getVarieties } from "./catalog";
import { searchVarieties } from "./search";
import type { Variety } from "./variety";

const MAX_RECENT_VARIETY_COUNT = 5;

export const COMMONLY_HATCHED_IDS = [
  "chicken",
  "duck",
  "coturnix-quail",
  "turkey",
  "goose",
  "guinea-fowl",
  "muscovy-duck",
  "bobwhite-quail",
  "button-quail",
  "ring-necked-pheasant",
  "indian-peafowl",
  "emu",
];

export type CatalogFilter = { query: string; group: string | null };
type CatalogSection = { title: string; items: Variety[] };

export function getGroupNames(): string[] {
  return [...new Set(getVarieties().map((variety) => variety.group))];
}

/** Returns the sections of the catalog list. `recentVarietyIds` is ordered most recent first. */
export function getCatalogSections({ query, group }: CatalogFilter, recentVarietyIds: string[]): CatalogSection[] {
  const isInGroup = (variety: Variety): boolean => group === null || variety.group === group;
  if (query.trim() !== "") return [{ title: "Results", items: searchVarieties(query).filter(isInGroup) }];
  if (group !== null) return [{ title: group, items: getVarieties().filter(isInGroup) }];

  return [
    { title: "Your birds", items: findVarieties(recentVarietyIds).slice(0, MAX_RECENT_VARIETY_COUNT) },
    { title: "Commonly hatched", items: findVarieties(COMMONLY_HATCHED_IDS) },
    ...Array.from(
      groupBy(getVarieties(), (variety) => variety.group),
      ([title, items]) => ({ title, items }),
    ),
  ];
}

function findVarieties(ids: string[]): Variety[] {
  return ids.flatMap((id) => findVariety(id) ?? []);
}
