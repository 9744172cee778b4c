import { findVariety, getVarieties } from "@/lib/catalog/catalog";

test("chicken has the standard schedule and targets", () => {
  expect(findVariety("chicken")).toMatchObject({
    candleDay: 7,
    stopRotationDay: 18,
    pipDay: 20,
    periodDays: 21,
    incTempF: 99.5,
    incRH: 50,
    hatchRH: 70,
  });
});

test.each([
  ["marans", 21],
  ["ameraucana", 21],
  ["silkie", 21],
  ["duck", 28],
  ["runner-duck", 28],
  ["call-duck", 26],
  ["muscovy-duck", 35],
  ["goose", 30],
  ["turkey", 28],
  ["bourbon-red", 28],
  ["guinea-fowl", 28],
  ["coturnix-quail", 17],
  ["bobwhite-quail", 23],
  ["button-quail", 16],
  ["ring-necked-pheasant", 24],
  ["chukar", 23],
  ["indian-peafowl", 28],
  ["pigeon", 18],
  ["budgerigar", 18],
  ["cockatiel", 19],
  ["blue-fronted-amazon", 26],
])("%s has the keepers' period of %i days", (id, periodDays) => {
  expect(findVariety(id)).toMatchObject({ periodDays, periodBasis: "keeper" });
});

test.each([
  ["ostrich", 42, 45],
  ["emu", 51, 56],
  ["green-winged-macaw", 28, 35],
  ["koklass-pheasant", 26, 23],
  ["sun-conure", 24, 28],
  ["maroon-bellied-conure", 22, 30],
  ["quaker-parrot", 24, 31],
  ["lilians-lovebird", 22, 222],
])("%s takes %i days, not a database's %i", (id, expectedDays, _databaseDays) => {
  expect(findVariety(id).periodDays).toBe(expectedDays);
});

test.each([
  ["canary", 11],
  ["zebra-finch", 12],
  ["pigeon", 14],
  ["button-quail", 14],
  ["coturnix-quail", 15],
  ["budgerigar", 15],
  ["chukar", 20],
  ["bobwhite-quail", 21],
  ["duck", 25],
  ["turkey", 25],
  ["goose", 27],
  ["muscovy-duck", 31],
  ["ostrich", 39],
  ["emu", 47],
])("%s stops turning by the published day %i, and at most 2 days earlier", (id, publishedDay) => {
  expect([0, 1, 2]).toContain(publishedDay - findVariety(id).stopRotationDay);
});

test.each(["mallard", "greylag-goose", "red-junglefowl"])("labels the period of %s as a wild-nest period", (id) => {
  expect(findVariety(id).periodBasis).toBe("wildNest");
});

test("no period is more than 1.5 times that of another member of its genus", () => {
  const outliers = getVarieties().filter((variety) =>
    getVarieties().some((other) => other.genus === variety.genus && variety.periodDays > other.periodDays * 1.5),
  );

  expect(outliers.map((variety) => variety.id)).toEqual([]);
});

test("no incubation humidity is a wet-bulb temperature", () => {
  expect(Math.max(...getVarieties().map((variety) => variety.incRHMax))).toBeLessThan(70);
});

test("no default temperature is a still-air temperature", () => {
  expect(Math.max(...getVarieties().map((variety) => variety.incTempF))).toBeLessThanOrEqual(100);
});

test.each(["emu", "ostrich", "greater-rhea"])("%s incubates below poultry temperature", (id) => {
  expect(findVariety(id).incTempMaxF).toBeLessThanOrEqual(98);
});

test("omits megapodes, whose eggs are not turned", () => {
  expect(getVarieties().filter((variety) => variety.family === "Megapodiidae")).toEqual([]);
});
