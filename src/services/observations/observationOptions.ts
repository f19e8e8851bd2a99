import type { Epa, Person } from '@wardtally/domain';
import type { SelectOption } from '../../types/display';
import type { ObservationRow } from '../../types/observations';
import { moveRecentFirst } from '../recentOptions';
import { toPersonOption } from '../catalog';

export const UNLISTED_SUPERVISOR = 'unlisted';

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
      faculty.map(toPersonOption),
      history.map(row => row.observation.supervisorId),
    ),
    {
      value: UNLISTED_SUPERVISOR,
      label: 'Someone not on this list',
      description: 'They rate on this phone and type their name',
    },
  ];
}
