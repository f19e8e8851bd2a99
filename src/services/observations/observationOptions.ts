import type { Epa, Person } from '@wardtally/domain';
import type { SelectOption } from '../../types/display';
import type { ObservationRow } from '../../types/observations';

export const UNLISTED_SUPERVISOR = 'unlisted';
const MAX_RECENT_OPTIONS = 4;

/** `usedValues` is ordered from the most recent use, and may have repeats. */
function moveRecentFirst(
  options: readonly SelectOption[],
  usedValues: readonly (string | null)[],
): SelectOption[] {
  const recentOptions = [...new Set(usedValues)]
    .flatMap(value => options.filter(option => option.value === value))
    .slice(0, MAX_RECENT_OPTIONS);
  return [
    ...recentOptions.map(option => ({
      ...option,
      description: [option.description, 'Recent'].filter(Boolean).join(' · '),
    })),
    ...options.filter(option => !recentOptions.includes(option)),
  ];
}

export function listEpaOptions(
  epas: readonly Epa[],
  history: readonly ObservationRow[],
): SelectOption[] {
  return moveRecentFirst(
    epas.map(({ id, code, title }) => ({
      value: id,
      label: title,
      description: code,
    })),
    history.map(row => row.observation.epaId),
  );
}

export function listSupervisorOptions(
  faculty: readonly Person[],
  history: readonly ObservationRow[],
): SelectOption[] {
  return [
    ...moveRecentFirst(
      faculty.map(({ id, fullName }) => ({ value: id, label: fullName })),
      history.map(row => row.observation.supervisorId),
    ),
    {
      value: UNLISTED_SUPERVISOR,
      label: 'Someone not on this list',
      description: 'They rate on this phone and type their name',
    },
  ];
}
