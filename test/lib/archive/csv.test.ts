import Papa from "papaparse";
import { buildArchivedIncubation, buildCandling } from "@/dev/scenarios/factories";
import { formatArchiveCsv } from "@/lib/archive/csv";

function exportRow(overrides) {
  return Papa.parse(formatArchiveCsv([buildArchivedIncubation(overrides)]), { header: true }).data[0];
}

test("starts with a byte order mark", () => {
  expect(formatArchiveCsv([buildArchivedIncubation()])).toMatch(/^\uFEFFBird,/);
});

test.each(['Barn, "big" one', "<b>A&B", "Étable n°2", "two\nlines"])("keeps %j in one cell", (incubatorName) => {
  expect(exportRow({ incubatorName })["Incubator or bird name"]).toBe(incubatorName);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1\n+1"])("keeps the formula %j as text", (eggSource) => {
  expect(exportRow({ eggSource })["Egg source"]).toBe(`'${eggSource}`);
});

test("leaves unrecorded counts empty, and writes a recorded zero", () => {
  expect(exportRow({ eggsHatched: 0 })).toMatchObject({ Fertile: "", "Fertile %": "", Clear: "", Hatched: "0" });
});

test("writes both temperature units", () => {
  expect(exportRow({ incTempF: 99.5 })).toMatchObject({ "Incubating °F": "99.5", "Incubating °C": "37.5" });
});

test("writes the actual hatch date and the losses", () => {
  const row = exportRow({ log: [buildCandling("2025-03-08", 2, 1)], eggsHatched: 5, actualHatchDate: "2025-03-23" });

  expect(row).toMatchObject({ "Actual hatch date": "2025-03-23", Clear: "2", Stopped: "1", Unhatched: "4" });
});
