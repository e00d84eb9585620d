const NON_ASCII_CHARACTERS = /[\u0080-\uFFFF]/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Characters that Unicode decomposition does not reduce to what a user would type. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

/** Folds case, accents and typographic punctuation. */
export function normalizeSearchText(text: string): string {
  // Most text is ASCII and needs no decomposition.
  if (text.search(NON_ASCII_CHARACTERS) === -1) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns the normalised words of `query`. */
export function splitSearchQuery(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/** True when `normalizedText` contains each of `words`, in any order. */
export function matchesSearchWords(normalizedText: string, words: readonly string[]): boolean {
  return words.every((word) => normalizedText.includes(word));
}
