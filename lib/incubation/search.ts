import { getSearchTerms } from "@/lib/text/searchTerms";
import { formatRunName } from "./runName";
import type { Incubation } from "./schema";

/** Returns the runs whose bird, incubator, run number, egg source or year matches every term of `query`. */
export function searchIncubations(incubations: Incubation[], query: string): Incubation[] {
  const queryTerms = getSearchTerms(query);
  if (queryTerms.length === 0) return incubations;

  return incubations.filter((incubation) => {
    const terms = getIncubationTerms(incubation);
    return queryTerms.every((queryTerm) => terms.some((term) => matchesTerm(term, queryTerm)));
  });
}

/** A word matches by prefix. A number must match whole, so that "2" finds run 2 and not every run of 2025. */
function matchesTerm(term: string, queryTerm: string): boolean {
  return term === queryTerm || (term.startsWith(queryTerm) && Number.isNaN(Number(term)));
}

const termCache = new WeakMap<Incubation, string[]>();

function getIncubationTerms(incubation: Incubation): string[] {
  const { varietyName, eggSource, setDate } = incubation;
  const terms =
    termCache.get(incubation) ??
    getSearchTerms(`${varietyName} ${formatRunName(incubation)} ${eggSource} ${setDate.slice(0, 4)}`);
  termCache.set(incubation, terms);
  return terms;
}
