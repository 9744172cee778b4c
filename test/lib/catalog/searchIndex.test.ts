/** Imports a fresh copy of the search module, which has no index yet. */
function importSearch() {
  jest.resetModules();
  const addAll = jest.spyOn(jest.requireActual("minisearch").prototype, "addAll");
  return { addAll, ...jest.requireActual("@/lib/catalog/search") };
}

test("builds no index on import or for an empty query", () => {
  const { addAll, searchVarieties } = importSearch();

  searchVarieties("");

  expect(addAll).not.toHaveBeenCalled();
});

test("builds the index once for repeated searches", () => {
  const { addAll, searchVarieties } = importSearch();

  searchVarieties("duck");
  searchVarieties("goose");

  expect(addAll).toHaveBeenCalledTimes(1);
});

test("prepareSearchIndex builds the index before any search", () => {
  const { addAll, prepareSearchIndex } = importSearch();

  prepareSearchIndex();

  expect(addAll).toHaveBeenCalledTimes(1);
});
