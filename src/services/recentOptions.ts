import type { SelectOption } from '../types/display';

interface RecentOptionSettings {
  maxCount: number;
  /** Where "Recent" goes in the option's description. */
  labelPosition: 'start' | 'end';
}

/** `usedValues` is ordered from the most recent use, and may have repeats. */
export function moveRecentFirst(
  options: readonly SelectOption[],
  usedValues: readonly (string | null)[],
  { maxCount, labelPosition }: RecentOptionSettings,
): SelectOption[] {
  const recentOptions = [...new Set(usedValues)]
    .flatMap(value => options.filter(option => option.value === value))
    .slice(0, maxCount);
  const addLabel = (option: SelectOption): SelectOption => {
    const parts =
      labelPosition === 'start'
        ? ['Recent', option.description]
        : [option.description, 'Recent'];
    return { ...option, description: parts.filter(Boolean).join(' · ') };
  };
  return [
    ...recentOptions.map(addLabel),
    ...options.filter(option => !recentOptions.includes(option)),
  ];
}
