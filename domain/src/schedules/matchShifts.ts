import { hasOverlap, hasSameHourFields, hasSameStart } from '../hours';
import type { DraftShift, PublishedShift, ScheduleDraft } from './draft';

type Matcher = (shift: DraftShift, candidate: PublishedShift) => boolean;

const START_MATCHERS: Matcher[] = [
  (shift, { published }) => hasSameHourFields(shift, published),
  (shift, { published }) => hasSameStart(shift, published),
  (shift, { entry }) => hasSameStart(shift, entry),
];

const DATE_MATCHERS: Matcher[] = [
  (shift, { published }) =>
    shift.date === published.date && hasOverlap(shift, published),
  (shift, { published }) =>
    shift.date === published.date && shift.type === published.type,
];

/** Strictest first. A file restates a trainee's day, whereas a form adds to it. */
const MATCHERS: Record<ScheduleDraft['source'], Matcher[]> = {
  form: START_MATCHERS,
  file: [...START_MATCHERS, ...DATE_MATCHERS],
};

function indexByDate(
  candidates: readonly PublishedShift[],
): Map<string, PublishedShift[]> {
  const index = new Map<string, PublishedShift[]>();
  for (const candidate of candidates) {
    for (const date of new Set([
      candidate.published.date,
      candidate.entry.date,
    ])) {
      index.set(date, [...(index.get(date) ?? []), candidate]);
    }
  }
  return index;
}

/** Pairs one trainee's draft shifts one-to-one with the published shifts that they restate. */
export function matchShifts(
  { source, shifts, editedEntry }: ScheduleDraft,
  candidates: readonly PublishedShift[],
): Map<DraftShift, PublishedShift> {
  if (editedEntry) {
    const match = candidates.find(({ entry }) => entry.id === editedEntry.id);
    return new Map(match ? [[shifts[0], match]] : []);
  }

  const candidatesByDate = indexByDate(candidates);
  const unmatched = new Set(candidates);
  const matches = new Map<DraftShift, PublishedShift>();
  for (const isMatch of MATCHERS[source]) {
    for (const shift of shifts.filter(other => !matches.has(other))) {
      const match = candidatesByDate
        .get(shift.date)
        ?.find(
          candidate => unmatched.has(candidate) && isMatch(shift, candidate),
        );
      if (match) {
        matches.set(shift, match);
        unmatched.delete(match);
      }
    }
  }
  return matches;
}
