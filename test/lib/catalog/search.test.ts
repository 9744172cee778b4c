import fc from "fast-check";
import { getVarieties } from "@/lib/catalog/catalog";
import { searchVarieties } from "@/lib/catalog/search";
import { assertProperty } from "@/test/support/properties";

function searchIds(query) {
  return searchVarieties(query).map((variety) => variety.id);
}

test.each([
  ["duck", "duck"],
  ["duc", "duck"],
  ["chicken", "chicken"],
  ["quail", "coturnix-quail"],
  ["goose", "goose"],
  ["turkey", "turkey"],
  ["guinea", "guinea-fowl"],
  ["pigeon", "pigeon"],
])("ranks the domestic bird first for %p", (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ["budgie", "budgerigar"],
  ["RIR", "rhode-island-red"],
  ["king quail", "button-quail"],
  ["sun parakeet", "sun-conure"],
  ["monk parakeet", "quaker-parrot"],
  ["indian runner", "runner-duck"],
  ["peacock", "indian-peafowl"],
])("finds the alias %p", (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ["case", "SILKIE", "silkie"],
  ["an omitted accent", "la fleche", "la-fleche"],
  ["an added accent", "émú", "emu"],
  ["a space for a hyphen", "blue fronted amazon", "blue-fronted-amazon"],
  ["an omitted hyphen", "bluefronted amazon", "blue-fronted-amazon"],
  ["an omitted space", "buttonquail", "button-quail"],
  ["an added space", "gyr falcon", "gyrfalcon"],
  ["an omitted apostrophe", "lady amhersts", "lady-amhersts-pheasant"],
  ["a curly apostrophe", "Lady Amherst’s", "lady-amhersts-pheasant"],
  ["word order", "conure sun", "sun-conure"],
])("ignores %s", (_description, query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ["a missing letter", "orpingtn", "orpington"],
  ["an extra letter", "marrans", "marans"],
  ["a wrong letter", "wyandotta", "wyandotte"],
  ["transposed letters", "dcuk", "duck"],
  ["a plural", "chickens", "chicken"],
  ["a typo in one of two terms", "buton quail", "button-quail"],
])("tolerates %s", (_description, query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test("ranks every variety first for its own name", () => {
  const misranked = getVarieties().filter((variety) => searchIds(variety.commonName)[0] !== variety.id);

  expect(misranked.map((variety) => variety.id)).toEqual([]);
});

test("finds a scientific name", () => {
  expect(searchIds("Pavo cristatus")).toEqual(["indian-peafowl"]);
});

test("finds every member of a group", () => {
  expect(searchIds("ratite").sort()).toEqual(["emu", "greater-rhea", "ostrich"]);
});

test("requires every term, in any field", () => {
  expect(searchIds("silkie chicken")).toEqual(["silkie"]);
});

test("treats gray and grey alike", () => {
  expect(searchIds("scots gray")).toEqual(["scots-grey"]);
});

test("keeps a match while gray is incomplete", () => {
  expect(searchIds("scots gra")).toEqual(["scots-grey"]);
});

test("lists no near matches for a correctly spelled query", () => {
  expect(searchIds("rook")).toEqual(["rook"]);
});

test.each(["penguin", "kiwi", "toucan"])("returns nothing for the absent bird %p", (query) => {
  expect(searchIds(query)).toEqual([]);
});

test.each(["", "  ", "-"])("returns the whole catalog in display order for %p", (query) => {
  expect(searchVarieties(query)).toBe(getVarieties());
});

test("returns distinct varieties for any text", () => {
  assertProperty(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (query) => {
      const ids = searchIds(query);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test.each([
  ["white silkie", "silkie"],
  ["geese", "goose"],
  ["pheasant", "ring-necked-pheasant"],
])("a keeper's phrase %j puts %s first", (query, expectedId) => {
  expect(searchVarieties(query)[0].id).toBe(expectedId);
});
