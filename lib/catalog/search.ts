import MiniSearch, { type Query, type SearchResult } from "minisearch";
import { getSearchTerms } from "@/lib/text/searchTerms";
import { getVarieties } from "./catalog";
import type { Variety } from "./variety";

type SearchDocument = {
  id: string;
  name: string;
  aliases: string;
  group: string;
  scientificName: string;
  /** The name and each alias as one term, so that "bluefronted" matches "Blue-fronted". */
  joinedNames: string[];
  variety: Variety;
};

const FIELD_BOOSTS = { name: 3, group: 3, aliases: 1, scientificName: 1, joinedNames: 0.5 };
const KIND_BOOSTS: Record<Variety["kind"], number> = { anyBreed: 4, breed: 1.5, species: 1 };
/** A bird with a keeper's published period is likelier to be the one being hatched. */
const KEPT_BIRD_BOOST = 1.3;
/** MiniSearch rounds this to one edit for a term of 3 to 7 letters and two edits for 8 to 12. */
const EDITS_PER_LETTER = 0.2;

let searchIndex: MiniSearch<SearchDocument> | undefined;

/** Builds the index ahead of the first search. Later calls do nothing. */
export function prepareSearchIndex(): void {
  getSearchIndex();
}

/**
 * Returns the varieties that match every term of `query`, best match first; all of them when it has no terms.
 * Typos are tolerated only when nothing matches as typed, so a correctly spelled query lists no near matches.
 */
export function searchVarieties(query: string): Variety[] {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return getVarieties();

  const literalResults = getSearchIndex().search(createLiteralQuery(terms));
  const results = literalResults.length > 0 ? literalResults : getSearchIndex().search(createTypoQuery(terms));

  // A leading word is often a colour or a strain that the catalog does not list, as in "white silkie".
  if (results.length === 0 && terms.length > 1) return searchVarieties(terms.slice(1).join(" "));

  const joinedQuery = terms.join("");
  const isWholeName = (result: SearchResult): boolean => result.joinedNames.includes(joinedQuery);
  const rankedResults = [...results.filter(isWholeName), ...results.filter((result) => !isWholeName(result))];
  return rankedResults.map((result) => result.variety);
}

/** Also matches `terms` as one word, so that "love bird" finds "Lovebird". */
function createLiteralQuery(terms: string[]): Query {
  if (terms.length === 1) return terms.join("");
  return { combineWith: "OR", queries: [{ combineWith: "AND", queries: terms }, terms.join("")] };
}

/** Lists transpositions separately, because MiniSearch counts one as two edits. */
function createTypoQuery(terms: string[]): Query {
  return {
    combineWith: "AND",
    queries: terms.map((term) => ({
      combineWith: "OR",
      queries: [{ fuzzy: EDITS_PER_LETTER, queries: [term] }, ...listTranspositions(term)],
    })),
  };
}

/** Returns `term` with each pair of adjacent letters swapped in turn. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

function getSearchIndex(): MiniSearch<SearchDocument> {
  if (searchIndex) return searchIndex;
  searchIndex = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    storeFields: ["variety", "joinedNames"],
    tokenize: getSearchTerms,
    // `getSearchTerms` cannot respell the incomplete "gra", so the index holds both spellings.
    processTerm: (term) => (term === "grey" ? ["grey", "gray"] : term),
    searchOptions: {
      processTerm: (term) => term,
      prefix: true,
      boost: FIELD_BOOSTS,
      boostDocument: (_id, _term, storedFields) => getVarietyBoost((storedFields as SearchDocument).variety),
    },
  });
  searchIndex.addAll(getVarieties().map(createSearchDocument));
  return searchIndex;
}

function getVarietyBoost({ kind, periodBasis }: Variety): number {
  return KIND_BOOSTS[kind] * (periodBasis === "keeper" ? KEPT_BIRD_BOOST : 1);
}

function createSearchDocument(variety: Variety): SearchDocument {
  return {
    id: variety.id,
    name: variety.commonName,
    aliases: variety.aliases.join(" "),
    group: variety.group,
    scientificName: `${variety.genus} ${variety.species}`,
    joinedNames: [variety.commonName, ...variety.aliases].map((name) => getSearchTerms(name).join("")),
    variety,
  };
}
