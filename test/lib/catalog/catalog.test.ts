import sources from "@/assets/sources.json";
import { findVariety, getVarieties } from "@/lib/catalog/catalog";
import { getInitialFields, getVarietySettings } from "@/lib/incubation/newIncubation";
import { incubationSchema } from "@/lib/incubation/schema";

const varieties = getVarieties();

function findFailingIds(predicate) {
  return varieties.filter((variety) => !predicate(variety)).map((variety) => variety.id);
}

test("has at least 1,000 varieties", () => {
  expect(varieties.length).toBeGreaterThanOrEqual(1000);
});

test("has at least 150 poultry and pigeon breeds", () => {
  const breeds = varieties.filter((variety) => variety.kind === "breed" && variety.group !== "Canary");

  expect(breeds.length).toBeGreaterThanOrEqual(150);
});

test.each(["id", "commonName"])("every %s is unique", (field) => {
  expect(new Set(varieties.map((variety) => variety[field])).size).toBe(varieties.length);
});

test("every variety prefills a valid incubation", () => {
  const initialFields = getInitialFields("5f0c1a52-7d3e-4b8a-9c41-2e6f8a0b3d17", new Date(2025, 2, 1));

  expect(
    findFailingIds(
      (variety) => incubationSchema.safeParse({ ...initialFields, ...getVarietySettings(variety) }).success,
    ),
  ).toEqual([]);
});

describe.each([
  ["incTempF", "incTempMinF", "incTempMaxF"],
  ["hatchTempF", "hatchTempMinF", "hatchTempMaxF"],
  ["incRH", "incRHMin", "incRHMax"],
  ["hatchRH", "hatchRHMin", "hatchRHMax"],
])("%s", (field, minField, maxField) => {
  test("lies inside its range", () => {
    expect(
      findFailingIds((variety) => variety[minField] <= variety[field] && variety[field] <= variety[maxField]),
    ).toEqual([]);
  });

  test("has a range of non-zero width", () => {
    expect(findFailingIds((variety) => variety[minField] < variety[maxField])).toEqual([]);
  });
});

test("every variety has either a clutch size or a yearly egg count", () => {
  expect(findFailingIds((variety) => (variety.clutchSize === null) !== (variety.eggsPerYear === null))).toEqual([]);
});

test.each(["period", "settings", "eggs", "names"])("every variety cites a source for its %s", (subject) => {
  expect(findFailingIds((variety) => variety.sourceIds[subject].length > 0)).toEqual([]);
});

test("sources.json lists exactly the cited sources", () => {
  const citedIds = new Set(varieties.flatMap((variety) => Object.values(variety.sourceIds).flat()));

  expect(new Set(sources.map((source) => source.id))).toEqual(citedIds);
});

test("every group with breeds starts with an any-breed entry", () => {
  const getFirstKind = (group) => varieties.find((variety) => variety.group === group).kind;

  expect(findFailingIds((variety) => variety.kind !== "breed" || getFirstKind(variety.group) === "anyBreed")).toEqual(
    [],
  );
});

test("lists the most commonly hatched groups first", () => {
  const groups = [...new Set(varieties.map((variety) => variety.group))];

  expect(groups.slice(0, 5)).toEqual(["Chicken", "Duck", "Quail", "Goose", "Turkey"]);
});

test("externalTaxonId maps one-to-one to species", () => {
  const countDistinct = (getKey) => new Set(varieties.map(getKey)).size;
  const speciesCount = countDistinct(({ genus, species }) => `${genus} ${species}`);

  expect(countDistinct((variety) => variety.externalTaxonId)).toBe(speciesCount);
  expect(countDistinct(({ genus, species, externalTaxonId }) => `${genus} ${species} ${externalTaxonId}`)).toBe(
    speciesCount,
  );
});

test("findVariety returns undefined for an unknown id", () => {
  expect(findVariety("dodo")).toBeUndefined();
});
