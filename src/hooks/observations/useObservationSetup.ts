import type { Catalog } from '@wardtally/domain';
import { useState } from 'react';
import {
  listEpaOptions,
  listSupervisorOptions,
  UNLISTED_SUPERVISOR,
} from '../../services/observations/observationOptions';
import { buildCreateRequest } from '../../services/observations/observationRequests';
import { showSubmitToast } from '../../services/toast';
import type { SelectOption } from '../../types/display';
import type {
  NewObservationParams,
  ObservationDraft,
} from '../../types/observations';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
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
  startHandOver(): void;
  sendRequest: AsyncAction;
  discardGuard: DiscardGuard;
}

export function useObservationSetup({
  catalog,
  defaults,
  onHandOver,
}: ObservationSetupOptions): ObservationSetup {
  const { outbox, user } = useSession();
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
      showSubmitToast(
        await outbox.submitRequests([buildCreateRequest(draft, user)]),
        `Request sent to ${supervisor.fullName}`,
      );
      discardGuard.leaveScreen();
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
