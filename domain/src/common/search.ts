/** Lowercases and strips diacritics, so that "nguyen" matches "Nguyễn". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** True if `text` contains every word of `query`, in any order. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
