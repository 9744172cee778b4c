import MiniSearch from "minisearch";
import { getSearchTerms } from "@/lib/text/searchTerms";
import { findVariety, getVarieties } from "./catalog";
import type { Variety } from "./variety";

let searchIndex: MiniSearch<Variety> | undefined;

/** Builds the index ahead of the first search. Later calls do nothing. */
export function prepareSearchIndex(): void {
  getSearchIndex();
}

/** Returns the varieties that match every term of `query`, best match first; all of them when it has no terms. */
export function searchVarieties(query: string): Variety[] {
  if (getSearchTerms(query).length === 0) return getVarieties();
  return getSearchIndex()
    .search(query)
    .flatMap((result) => findVariety(result.id) ?? []);
}

function getSearchIndex(): MiniSearch<Variety> {
  if (searchIndex) return searchIndex;
  searchIndex = new MiniSearch<Variety>({
    fields: ["commonName", "aliases", "group", "genus", "species"],
    tokenize: getSearchTerms,
    searchOptions: { combineWith: "AND", prefix: true, fuzzy: 0.2, boost: { commonName: 3, aliases: 2 } },
  });
  searchIndex.addAll(getVarieties());
  return searchIndex;
}
