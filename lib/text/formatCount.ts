/** Returns "1 egg" or "12 eggs". Pass `pluralNoun` when the plural is irregular. */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : pluralNoun}`;
}
