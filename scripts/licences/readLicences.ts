import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { dependencies } from "@/package.json";

type PackageLicence = { name: string; licence: string; text: string };

/** Returns the licence of each runtime dependency. `text` is empty when the package ships no licence file. */
export function readLicences(): PackageLicence[] {
  return Object.keys(dependencies).map((name) => {
    const packageDirectory = join("node_modules", name);
    const readPackageFile = (fileName: string): string => readFileSync(join(packageDirectory, fileName), "utf8");
    const licenceFileNames = readdirSync(packageDirectory).filter((fileName) => /^licen[cs]e/i.test(fileName));
    return {
      name,
      licence: JSON.parse(readPackageFile("package.json")).license,
      text: unwrapLines(licenceFileNames.map(readPackageFile).join("\n\n")),
    };
  });
}

/** Joins hard-wrapped lines into paragraphs, which a narrow screen can wrap again. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, " "))
    .join("\n\n");
}
