import { writeFileSync } from "node:fs";
import { readLicences } from "./readLicences";

writeFileSync("assets/licences.json", `${JSON.stringify(readLicences(), null, 2)}\n`);
