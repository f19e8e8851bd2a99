import {
  addToEpaProgress,
  getObservationState,
  type Epa,
  type EpaProgress,
  type Observation,
} from '@wardtally/domain';
import type { EpaProgressRow, ObservationRow } from '../../types/observations';
import {
  getSyncState,
  isItemOfKind,
  listApplicableItems,
} from '../outbox/items';
import type { OutboxItem } from '../outbox/types';
import {
  completeObservationKind,
  createObservationKind,
} from './observationOutboxKinds';

export function listQueuedObservations(
  items: readonly OutboxItem[],
): Observation[] {
  return items.flatMap(item =>
    isItemOfKind(item, createObservationKind) ||
    isItemOfKind(item, completeObservationKind)
      ? [item.payload.preview]
      : [],
  );
}

/** Returns the latest version of each observation, newest first. */
export function buildObservationRows(
  cachedObservations: readonly Observation[],
  items: readonly OutboxItem[],
): ObservationRow[] {
  const latestById = new Map<string, Observation>();
  // At equal versions the server's copy wins, because it comes first.
  for (const copy of [
    ...cachedObservations,
    ...listQueuedObservations(items),
  ]) {
    if (copy.version > (latestById.get(copy.id)?.version ?? 0)) {
      latestById.set(copy.id, copy);
    }
  }
  return [...latestById.values()]
    .sort(
      (first, second) =>
        Date.parse(second.observedAt) - Date.parse(first.observedAt),
    )
    .map(observation => ({
      observation,
      syncState: getSyncState(items, observation.id),
    }));
}

export function isOpenRequest({ observation }: ObservationRow): boolean {
  return getObservationState(observation, new Date()) === 'requested';
}

/** Lists the rated activities, then the active ones that have no rating yet. */
export function buildProgressRows(
  epas: readonly Epa[],
  cachedProgress: EpaProgress[],
  items: readonly OutboxItem[],
): EpaProgressRow[] {
  const progress = listQueuedObservations(listApplicableItems(items)).reduce(
    addToEpaProgress,
    cachedProgress,
  );
  const rows = epas.map(epa => ({
    epa,
    progress: progress.find(({ epaId }) => epaId === epa.id),
  }));
  return [
    ...rows.filter(row => row.progress),
    ...rows.filter(row => !row.progress && !row.epa.retired),
  ];
}
