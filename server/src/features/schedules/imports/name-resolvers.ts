import {
  normalizeSearchText,
  type Department,
  type Location,
  type ProgramMember,
} from '@wardtally/domain';
import { createRowError, quoteCell } from './errors';
import { splitWords, toLookupKey } from './words';

export interface NameResolver {
  hasMatch(text: string): boolean;
  /** Throws a row error unless `text` names exactly one record. */
  resolveId(text: string): string;
}

/** A file repeats the same few names in thousands of rows. */
function memoizeSearch<Item>(
  search: (text: string) => Item[],
): (text: string) => Item[] {
  const resultsByText = new Map<string, Item[]>();
  return text => {
    const results = resultsByText.get(text) ?? search(text);
    resultsByText.set(text, results);
    return results;
  };
}

/** "Lee" and "Mary Lee" shorten "Mary Ann Lee", but "Ann Lee" may be someone else. */
function isShortenedName(
  words: readonly string[],
  fullNameWords: readonly string[],
): boolean {
  return (
    (words.length === 1 || words.includes(fullNameWords[0])) &&
    words.every(word => fullNameWords.includes(word))
  );
}

export function createTraineeResolver(
  members: readonly ProgramMember[],
): NameResolver {
  const people = members.map(member => ({
    ...member,
    email: member.email.toLowerCase(),
    key: toLookupKey(member.fullName),
    words: splitWords(member.fullName),
  }));

  const findPeople = memoizeSearch(text => {
    if (text.includes('@')) {
      const email = text.toLowerCase();
      return people.filter(person => person.email === email);
    }
    // Reversing turns "Last, First" into "First Last".
    const words = text.split(',').reverse().flatMap(splitWords);
    const key = words.join('');
    const exactMatches = people.filter(person => person.key === key);
    return exactMatches.length > 0
      ? exactMatches
      : people.filter(person => isShortenedName(words, person.words));
  });

  function resolveId(text: string): string {
    const matches = findPeople(text);
    if (matches.length === 0) {
      throw createRowError(
        `Trainee ${quoteCell(text)} is not the name or email of anyone active in your program.`,
      );
    }
    if (matches.length > 1) {
      throw createRowError(
        `Trainee ${quoteCell(text)} fits ${matches.length} people. Use the email address instead.`,
      );
    }
    const [{ id, role, fullName }] = matches;
    if (role !== 'gme') {
      throw createRowError(
        `${fullName} is not a resident or fellow, so has no duty hours.`,
      );
    }
    return id;
  }

  return { resolveId, hasMatch: text => findPeople(text).length > 0 };
}

export function createLocationResolver(
  locations: readonly Location[],
  departments: readonly Department[],
): NameResolver {
  const candidates = locations
    .filter(location => !location.retired)
    .map(({ id, name, departmentId }) => {
      const department = departments.find(other => other.id === departmentId);
      const qualifiedName = `${name} (${department?.name})`;
      return {
        id,
        qualifiedName,
        exactNames: [name, qualifiedName].map(normalizeSearchText),
        keys: [name, qualifiedName].map(toLookupKey),
      };
    });

  const findLocations = memoizeSearch(text => {
    const key = toLookupKey(text);
    const matches = candidates.filter(({ keys }) => keys.includes(key));
    // A key ignores punctuation, which can be all that tells two locations apart.
    const exactMatches = matches.filter(({ exactNames }) =>
      exactNames.includes(normalizeSearchText(text)),
    );
    return exactMatches.length > 0 ? exactMatches : matches;
  });

  function resolveId(text: string): string {
    const matches = findLocations(text);
    if (matches.length === 0) {
      throw createRowError(
        `Location ${quoteCell(text)} is not one of your program’s current locations.`,
      );
    }
    if (matches.length > 1) {
      throw createRowError(
        `Location ${quoteCell(text)} matches more than one location. Write it like ${quoteCell(matches[0].qualifiedName)}.`,
      );
    }
    return matches[0].id;
  }

  return { resolveId, hasMatch: text => findLocations(text).length > 0 };
}
