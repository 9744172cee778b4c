import { familyRowSchema } from "@/scripts/catalog/rowSchemas";
import { parseTable } from "@/scripts/catalog/table";
import { buildVarieties } from "@/scripts/catalog/varieties";
import { buildTables } from "./buildTables";

test.each([
  [{ species: { periodDays: "272" } }, 'species.csv row 2: periodDays is "272"; expected 1 to 90'],
  [{ species: { periodDays: "27.5" } }, 'species.csv row 2: periodDays is "27.5"; expected an integer'],
  [{ species: { shortestPeriodDays: "29" } }, 'species.csv row 2: shortestPeriodDays is "29"; expected at most'],
  [{ species: { periodSources: "" } }, 'species.csv row 2: periodSources is ""; expected a value'],
  [{ species: { clutchSize: "8-4" } }, 'species.csv row 2: clutchSize is "8-4"; expected min <= max'],
  [{ profile: { incRH: "86" } }, 'profiles.csv row 2: incRH is "86"; expected a value in incRHRange'],
  [{ profile: { incTempF: "37.5" } }, 'profiles.csv row 2: incTempF is "37.5"; expected 90 to 105'],
  [{ breed: { id: "Cayuga" } }, 'breeds.csv row 2: id is "Cayuga"; expected a kebab-case id'],
  [{ breed: { id: "duck" } }, 'breeds.csv row 2: id "duck" is also in species.csv'],
  [{ breed: { periodDays: "26" } }, 'breeds.csv row 2: periodSources is ""; expected a value when periodDays is set'],
])("rejects the invalid cell %j", (overrides, expectedMessage) => {
  expect(() => buildVarieties(buildTables(overrides))).toThrow(expectedMessage);
});

test.each([
  [{ species: { group: "Goose" } }, 'species.csv row 2: "Goose" is not in groups.csv'],
  [{ species: { family: "Rheidae" } }, 'species.csv row 2: "Rheidae" is not in families.csv'],
  [{ species: { profile: "emu" } }, 'species.csv row 2: "emu" is not in profiles.csv'],
  [{ species: { periodSources: "manual;blog" } }, 'species.csv row 2: "blog" is not in sources.csv'],
  [{ profile: { publishedFor: "emu" } }, 'profiles.csv row 2: "emu" is not in species.csv'],
  [{ breed: { species: "emu" } }, 'breeds.csv row 2: "emu" is not in species.csv'],
  [{ breed: { periodDays: "26", periodSources: "blog" } }, 'breeds.csv row 2: "blog" is not in sources.csv'],
])("rejects the unknown reference %j", (overrides, expectedMessage) => {
  expect(() => buildVarieties(buildTables(overrides))).toThrow(expectedMessage);
});

test.each([
  ["a duplicate key", "Anatidae,Galliformes", 'families.csv row 3: duplicate key "Anatidae"'],
  ["a missing cell", "Rheidae", 'families.csv row 3: "Rheidae": Too few fields'],
  ["an extra cell", "Rheidae,Rheiformes,", 'families.csv row 3: "Rheidae": Too many fields'],
])("rejects a row with %s", (_description, line, expectedMessage) => {
  const csv = `name,order\nAnatidae,Anseriformes\n${line}\n`;

  expect(() => parseTable("families.csv", csv, familyRowSchema)).toThrow(expectedMessage);
});
