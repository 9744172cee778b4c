import catalogJson from "@/assets/catalog.json";
import type { Variety } from "./variety";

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
