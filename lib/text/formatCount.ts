const numberFormat = new Intl.NumberFormat();

/** Returns "1 egg" or "12 eggs". Pass `pluralNoun` when the plural is irregular. */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${numberFormat.format(count)} ${count === 1 ? noun : pluralNoun}`;
}

/** Returns a dash for a count that was not recorded. */
export function formatOptionalCount(count: number | null): string {
  return count === null ? "—" : String(count);
}
