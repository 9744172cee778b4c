import catalogJson from "@/assets/catalog.json";
import type { ShellKind, Variety } from "./variety";

const varieties = catalogJson as Variety[];
const varietiesById = new Map(varieties.map((variety) => [variety.id, variety]));

/** Returns every variety in display order: by group, then "any breed" entries first, then by name. */
export function getVarieties(): Variety[] {
  return varieties;
}

/** Returns undefined when `id` is not in this release's catalog. */
export function findVariety(id: string): Variety | undefined {
  return varietiesById.get(id);
}

export function getVariety(id: string): Variety {
  const variety = findVariety(id);
  if (!variety) throw new Error(`No variety has id "${id}"`);
  return variety;
}

/** Returns a neutral shell when `varietyId` is not in the catalog. */
export function getShell(varietyId: string): ShellKind {
  return findVariety(varietyId)?.shell ?? "cream";
}

export function isWaterfowl(varietyId: string): boolean {
  return findVariety(varietyId)?.order === "Anseriformes";
}

export function isTooDarkToCandle(varietyId: string): boolean {
  const shell = getShell(varietyId);
  return shell === "darkGreen" || shell === "darkBrown";
}
