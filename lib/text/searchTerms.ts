const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’ʻʼ`]/g;
/** Whitespace, ASCII punctuation and Unicode's General Punctuation block. Letters of every script are kept. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2000-\u206f]+/;

/** Splits `text` into lowercase terms without accents or apostrophes, and spells "gray" as "grey" and "geese" as "goose". */
export function getSearchTerms(text: string): string[] {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(APOSTROPHES, "")
    .replace(/gray/g, "grey")
    .replace(/geese/g, "goose")
    .split(SEPARATORS)
    .filter((term) => term !== "");
}
