const ENTRY_SEPARATOR = /[;\r\n]/;
const WORD_SEPARATOR = /[\s<>()[\]":]+/;
const ENCLOSING_PUNCTUATION = /^'|'?\.?$/g;
// Matches "ada.example.org", but not "Moss" or "M.D.".
const DOMAIN_PATTERN = /\w\.\w{2}/;

function extractAddresses(text: string): string[] {
  return text
    .split(WORD_SEPARATOR)
    .filter(word => word.includes('@'))
    .map(word => word.replace(ENCLOSING_PUNCTUATION, '').toLowerCase());
}

/** A comma separates either addresses or the parts of "Moss, Ada <address>". */
function parseEntry(entry: string): string[] {
  if (!entry.includes('@')) {
    return [entry];
  }
  return entry.split(',').flatMap(part => {
    if (part.includes('@')) {
      return extractAddresses(part);
    }
    return DOMAIN_PATTERN.test(part) ? [part] : [];
  });
}

/**
 * Returns the distinct addresses in text pasted from a mail or a spreadsheet.
 * An entry without an address is returned as is, so that it can be reported.
 */
export function parseEmailList(text: string): string[] {
  const emails = text
    .split(ENTRY_SEPARATOR)
    .flatMap(parseEntry)
    .map(email => email.trim())
    .filter(email => /[^\s,]/.test(email));
  return [...new Set(emails)];
}
