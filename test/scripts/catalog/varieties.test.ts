import { calculateTaxonId } from "@/scripts/catalog/taxonId";
import { buildVarieties } from "@/scripts/catalog/varieties";
import { buildTables } from "./buildTables";

function buildBreed(overrides) {
  return buildVarieties(buildTables(overrides)).find((variety) => variety.kind === "breed");
}

test("sorts an any-breed entry before its breeds", () => {
  expect(buildVarieties(buildTables()).map((variety) => variety.id)).toEqual(["duck", "cayuga"]);
});

test("sorts a species without a description by name", () => {
  const varieties = buildVarieties(buildTables({ species: { description: "" } }));

  expect(varieties.map((variety) => variety.id)).toEqual(["cayuga", "duck"]);
});

test("a breed inherits the period, settings and shell of its species", () => {
  expect(buildBreed()).toMatchObject({ periodDays: 28, incRH: 55, settingsBasis: "species", shell: "paleGreen" });
});

test("a breed does not inherit the egg weight of its species", () => {
  expect(buildBreed().eggWeightGrams).toBeNull();
});

test("a breed without eggsPerYear inherits the clutch size and its source", () => {
  expect(buildBreed()).toMatchObject({ clutchSize: "4–18", eggsPerYear: null, sourceIds: { eggs: ["database"] } });
});

test("a breed with eggsPerYear has no clutch size and cites its own source", () => {
  expect(buildBreed({ breed: { eggsPerYear: "150" } })).toMatchObject({
    clutchSize: null,
    eggsPerYear: 150,
    sourceIds: { eggs: ["hatchery"] },
  });
});

test("a breed's periodDays replaces the offsets and period sources of its species", () => {
  expect(buildBreed({ breed: { periodDays: "26", periodSources: "forum" } })).toMatchObject({
    stopRotationDay: 23,
    periodDays: 26,
    sourceIds: { period: ["forum"] },
  });
});

test("a breed's scientificName replaces the taxon of its species", () => {
  expect(buildBreed({ breed: { scientificName: "Anas rubripes" } })).toMatchObject({
    species: "rubripes",
    externalTaxonId: calculateTaxonId("Anas rubripes"),
  });
});

test("settingsBasis is group when publishedFor omits the species", () => {
  expect(buildBreed({ profile: { publishedFor: "" } }).settingsBasis).toBe("group");
});

test("a taxon id is stable across releases", () => {
  expect(calculateTaxonId("Gallus gallus")).toBe(252867561467130);
});
