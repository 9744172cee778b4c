/** Parses typed digits. Returns null for anything else, including a sign, a fraction or an empty string. */
export function parseWholeNumber(text: string): number | null {
  const normalizedText = text.normalize("NFKC").trim();
  return /^\d+$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Parses a typed unsigned decimal, or returns null. Keypads offer a dot or a comma by region, so both are accepted. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize("NFKC").trim().replace(",", ".");
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
