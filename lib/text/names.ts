/** Returns the key under which typed names match: regardless of case, outer spaces and Unicode composition. */
export function getNameKey(name: string): string {
  return name.normalize("NFC").trim().toLowerCase();
}

/** Returns the first item for each distinct name key, in the order of `items`. */
export function deduplicateByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getNameKey(getName(item));
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
