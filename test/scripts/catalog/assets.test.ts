import { readFileSync } from "node:fs";
import { renderAssets } from "@/scripts/catalog/assets";
import { readTables } from "@/scripts/catalog/readTables";
import { buildTables } from "./buildTables";

test.each(["catalog.json", "sources.json"])("assets/%s is current; if not, run `npm run catalog`", (fileName) => {
  expect(readFileSync(`assets/${fileName}`, "utf8")).toBe(renderAssets(readTables("catalog"))[fileName]);
});

test("omits a source that no variety cites", () => {
  const sources = JSON.parse(renderAssets(buildTables())["sources.json"]);

  expect(sources.map((source) => source.id)).toEqual(["avilist", "manual", "database", "hatchery"]);
});
