import type { Catalog } from '@wardtally/domain';
import { useState } from 'react';
import {
  listEpaOptions,
  listSupervisorOptions,
  UNLISTED_SUPERVISOR,
} from '../../services/observations/observationOptions';
import { buildCreateRequest } from '../../services/observations/observationRequests';
import { findFailedItem } from '../../services/outbox/items';
import type { OutboxItem } from '../../services/outbox/types';
import type { SelectOption } from '../../types/display';
import type {
  NewObservationParams,
  ObservationDraft,
} from '../../types/observations';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOutboxItems } from '../useOutboxItems';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSubmitAndLeave } from '../forms/useSubmitAndLeave';
import { useObservations } from './useObservations';

interface SelectBinding {
  options: SelectOption[];
  value: string | undefined;
  error: string | undefined;
  onChange(value: string): void;
}

export interface ObservationSetupOptions {
  catalog: Catalog;
  defaults: NewObservationParams;
  onHandOver(draft: ObservationDraft): void;
}

export interface ObservationSetup {
  epaField: SelectBinding;
  supervisorField: SelectBinding;
  isSupervisorUnlisted: boolean;
  failedItem: OutboxItem | undefined;
  startHandOver(): void;
  sendRequest: AsyncAction;
  discardGuard: DiscardGuard;
}

export function useObservationSetup({
  catalog,
  defaults,
  onHandOver,
}: ObservationSetupOptions): ObservationSetup {
  const { user } = useSession();
  const { createId } = useServices();
  const history = useObservations().rows;
  const defaultSupervisorValue =
    defaults.supervisorId === null
      ? UNLISTED_SUPERVISOR
      : defaults.supervisorId;
  const [observationId] = useState(() => defaults.observationId ?? createId());
  const [epaId, setEpaId] = useState(defaults.epaId);
  const [supervisorValue, setSupervisorValue] = useState(
    defaultSupervisorValue,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const discardGuard = useDiscardGuard(
    epaId !== defaults.epaId || supervisorValue !== defaultSupervisorValue,
  );
  const submitAndLeave = useSubmitAndLeave(discardGuard);

  const activeEpas = catalog.epas.filter(({ retired }) => !retired);
  const epa = activeEpas.find(({ id }) => id === epaId);
  const supervisor = catalog.faculty.find(({ id }) => id === supervisorValue);
  const isSupervisorUnlisted = supervisorValue === UNLISTED_SUPERVISOR;
  const hasSupervisor = supervisor !== undefined || isSupervisorUnlisted;
  const draft =
    epa && hasSupervisor ? { id: observationId, epa, supervisor } : undefined;

  const sendRequest = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (draft && supervisor) {
      await submitAndLeave({
        requests: [buildCreateRequest(draft, user)],
        sentMessage: `Request sent to ${supervisor.fullName}`,
      });
    }
  });

  return {
    epaField: {
      options: listEpaOptions(activeEpas, history),
      value: epaId,
      error: isSubmitted && !epa ? 'Choose an activity.' : undefined,
      onChange: setEpaId,
    },
    supervisorField: {
      options: listSupervisorOptions(catalog.faculty, history),
      value: supervisorValue,
      error: isSubmitted && !hasSupervisor ? 'Choose a supervisor.' : undefined,
      onChange: setSupervisorValue,
    },
    isSupervisorUnlisted,
    failedItem: findFailedItem(useOutboxItems(), observationId),
    startHandOver() {
      setIsSubmitted(true);
      if (draft) {
        onHandOver(draft);
      }
    },
    sendRequest,
    discardGuard,
  };
}
