import { findFailedItem } from '../../services/outbox/items';
import type { OutboxItem } from '../../services/outbox/types';
import type { LoadState } from '../../types/loadState';
import type { ObservationRow } from '../../types/observations';
import { useOutboxItems } from '../useOutboxItems';
import { useObservations } from './useObservations';

export interface ObservationData {
  loadState: LoadState;
  row: ObservationRow | undefined;
  failedItem: OutboxItem | undefined;
}

export function useObservation(observationId: string): ObservationData {
  const { rows, loadState } = useObservations();
  return {
    loadState,
    row: rows.find(({ observation }) => observation.id === observationId),
    failedItem: findFailedItem(useOutboxItems(), observationId),
  };
}
