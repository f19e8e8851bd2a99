import type { SelectOption } from '../types/display';

const MAX_RECENT_OPTIONS = 5;

function markRecent(option: SelectOption): SelectOption {
  const description = option.description
    ? `Recent · ${option.description}`
    : 'Recent';
  return { ...option, description };
}

/** `usedValues` is ordered from the most recent use, and may have repeats. */
export function moveRecentFirst(
  options: readonly SelectOption[],
  usedValues: readonly (string | null)[],
): SelectOption[] {
  const recentOptions = [...new Set(usedValues)]
    .flatMap(value => options.filter(option => option.value === value))
    .slice(0, MAX_RECENT_OPTIONS);
  return [
    ...recentOptions.map(markRecent),
    ...options.filter(option => !recentOptions.includes(option)),
  ];
}
