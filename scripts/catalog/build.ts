import { writeFileSync } from "node:fs";
import path from "node:path";
import { renderAssets } from "./assets";
import { readTables } from "./readTables";

for (const [fileName, content] of Object.entries(renderAssets(readTables("catalog")))) {
  const outputPath = path.join("assets", fileName);
  writeFileSync(outputPath, content);
  console.log(`Wrote ${outputPath}`);
}
