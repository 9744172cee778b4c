import { screen } from "@testing-library/react-native";
import { buildArchivedIncubation, buildIncubation } from "@/dev/scenarios/factories";
import { fillField, getListItem, openRun, pickValue, pressButton } from "../support/actions";
import { renderApp } from "../support/renderApp";

function renderOverdueRun() {
  const incubations = [
    buildIncubation({ eggsSet: 10, eggsFertile: 9 }),
    buildArchivedIncubation({ eggsSet: 10, eggsHatched: 8 }),
    buildArchivedIncubation({ eggsSet: 10, eggsHatched: 0, varietyId: "duck" }),
  ];
  return renderApp({ incubations, now: "2025-03-30T10:00" });
}

test("the result shows each rate beside the average for that bird", async () => {
  await renderOverdueRun();

  await pressButton("Finish and archive?");
  await fillField("Hatched count", "5");
  await pressButton("Archive");

  expect(getListItem("Hatch of set")).toHaveTextContent(/Your average 80.0 %50.0 %/);
});

test("the result gives possible causes for a late hatch", async () => {
  await renderOverdueRun();

  await pressButton("Finish and archive?");
  await pressButton("Add the day they hatched");
  await pickValue("Hatched on", "2025-03-24");
  await pressButton("Archive");

  expect(getListItem("Hatched 2 days late")).toHaveTextContent(/Possible causes: .*too cool/);
});

test("the count and the date can both be skipped", async () => {
  const { readRuns } = await renderOverdueRun();

  await pressButton("Finish and archive?");
  await pressButton("Archive");

  expect(await readRuns("archived")).toContainEqual(
    expect.objectContaining({ eggsFertile: 9, eggsHatched: null, actualHatchDate: null }),
  );
});

test("more hatched than fertile blocks archiving", async () => {
  const { readRuns } = await renderOverdueRun();

  await pressButton("Finish and archive?");
  await fillField("Hatched count", "10");
  await pressButton("Archive");

  expect(screen.getByRole("alert")).toHaveTextContent(/more than the 9 fertile/);
  expect(await readRuns()).toHaveLength(1);
});

test("the hatch date can be recorded on Detail once eggs have hatched", async () => {
  const { readRuns } = await renderOverdueRun();
  await openRun();

  await pressButton("Increase Hatched");
  await pressButton("Add the day they hatched");

  expect(await readRuns()).toMatchObject([{ actualHatchDate: "2025-03-22" }]);
});
