import { normalizeSearchText } from '@wardtally/domain';

/** Splits `text` into lowercase words without accents or apostrophes. */
export function splitWords(text: string): string[] {
  return (
    normalizeSearchText(text)
      .replace(/['‘’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** Gives "End date", "END_DATE" and "EndDate" the same key. */
export function toLookupKey(text: string): string {
  return splitWords(text).join('');
}
