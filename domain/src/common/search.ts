// Unicode normalization does not decompose these characters.
const BASE_LETTERS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Lowercases and strips diacritics, so that "nguyen" matches "Nguyễn". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[đıłøßæœ’]/g, letter => BASE_LETTERS[letter])
    .trim();
}

/** True if `text` contains every word of `query`, in any order. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
