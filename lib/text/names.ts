import { groupBy } from "@/lib/collections/groupBy";

/** Returns the key under which typed names match: regardless of case, outer spaces and Unicode composition. */
export function getNameKey(name: string): string {
  return name.normalize("NFC").trim().toLowerCase();
}

/** Returns the first spelling of each distinct name, in the order of `names`. */
export function deduplicateNames(names: string[]): string[] {
  return [...groupBy(names, getNameKey).values()].map(([firstName]) => firstName);
}
