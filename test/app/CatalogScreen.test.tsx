import { screen } from "@testing-library/react-native";
import MiniSearch from "minisearch";
import { getVarieties } from "@/lib/catalog/catalog";
import { openTab, pressButton, pressControl, selectVariety, typeText } from "../support/actions";
import { advanceTime, renderApp, settleApp } from "../support/renderApp";

const indexSpy = jest.spyOn(MiniSearch.prototype, "add");

async function renderCatalog(outcomes) {
  await renderApp({ outcomes });
  await openTab("Catalog");
}

async function renderExtras(speciesExtra) {
  await renderCatalog({ speciesExtra });
  await selectVariety("Chicken");
  await pressButton("More about this species");
}

// This test comes first, because the index outlives a test.
test("the search index is not built until the keeper searches", async () => {
  await renderCatalog();
  expect(indexSpy).not.toHaveBeenCalled();

  await typeText("Search breeds and species", "duck");

  expect(indexSpy).toHaveBeenCalled();
});

test("the list mounts only the rows near the viewport", async () => {
  await renderCatalog();

  expect(screen.getAllByLabelText(/\d+ days$/).length).toBeLessThan(30);
});

test("a group chip limits the list to that group", async () => {
  await renderCatalog();

  await pressControl("radio", "Ratite");

  expect(screen.getAllByLabelText(/\d+ days$/)).toHaveLength(screen.getAllByLabelText(/, Ratite, /).length);
});

test("no results suggests picking the closest bird", async () => {
  await renderCatalog();

  await typeText("Search breeds and species", "pterodactyl");

  expect(screen.getByText(/Pick the closest bird/)).toBeOnTheScreen();
});

test("Variety Detail shows a range in both units", async () => {
  await renderCatalog();

  await selectVariety("Chicken");

  expect(screen.getByText("Typical 99.3–100.0 °F · 37.4–37.8 °C")).toBeOnTheScreen();
});

test("Variety Detail labels a wild-nest period and group settings", async () => {
  const variety = getVarieties().find(
    ({ periodBasis, settingsBasis }) => periodBasis === "wildNest" && settingsBasis === "group",
  );
  await renderCatalog();

  await selectVariety(variety.commonName);

  expect(screen.getByText("Measured at wild nests")).toBeOnTheScreen();
  expect(screen.getByText(/typical of this bird's group/)).toBeOnTheScreen();
});

test("Variety Detail leads to its sources", async () => {
  await renderCatalog();
  await selectVariety("Chicken");

  await pressButton("Sources");

  expect(screen.getByRole("link", { name: /Mississippi State/ })).toBeOnTheScreen();
});

test("Start incubation opens the prefilled form", async () => {
  await renderCatalog();
  await selectVariety("Muscovy Duck");

  await pressButton("Start incubation");

  expect(screen.getByLabelText("Hatch")).toHaveDisplayValue("35");
});

test.each([
  ["found", "Red junglefowl"],
  ["refused", "Extra info unavailable offline"],
])("a species extra that is %s shows %j", async (speciesExtra, expectedText) => {
  await renderExtras(speciesExtra);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a species extra shows as loading until it times out", async () => {
  await renderExtras("timeout");
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();

  await advanceTime(10_000);
  await settleApp();

  expect(screen.getByText("Extra info unavailable offline")).toBeOnTheScreen();
});
