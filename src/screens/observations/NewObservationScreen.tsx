import { useState, type ReactElement } from 'react';
import MessageBody from '../../components/MessageBody';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import type {
  NewObservationParams,
  ObservationDraft,
} from '../../types/observations';
import { NO_EPAS_STATE } from './emptyStates';
import HandBackStep from './HandBackStep';
import HandOverStep from './HandOverStep';
import ObservationSetupForm from './ObservationSetupForm';

type Step =
  | { name: 'setup'; defaults: NewObservationParams }
  | { name: 'handOver'; draft: ObservationDraft }
  | { name: 'handBack'; observationId: string };

function buildSetupStep({ id, epa, supervisor }: ObservationDraft): Step {
  return {
    name: 'setup',
    defaults: {
      observationId: id,
      epaId: epa.id,
      supervisorId: supervisor?.id ?? null,
    },
  };
}

/** The steps share one route, so that Back never returns to a submitted rating. */
export default function NewObservationScreen(): ReactElement {
  const params = useRouteParams<'NewObservation'>();
  const catalog = useCatalog();
  const [step, setStep] = useState<Step>({ name: 'setup', defaults: params });

  if (step.name === 'handOver') {
    return (
      <HandOverStep
        draft={step.draft}
        onSaved={() =>
          setStep({ name: 'handBack', observationId: step.draft.id })
        }
        onCancel={() => setStep(buildSetupStep(step.draft))}
      />
    );
  }
  if (step.name === 'handBack') {
    return <HandBackStep observationId={step.observationId} />;
  }
  const hasEpas = catalog.data?.epas.some(epa => !epa.retired);
  return (
    <Screen title="New observation">
      {!catalog.data && <LoadFallback loadState={catalog} />}
      {catalog.data && !hasEpas && <MessageBody {...NO_EPAS_STATE} />}
      {catalog.data && hasEpas && (
        <ObservationSetupForm
          catalog={catalog.data}
          defaults={step.defaults}
          onHandOver={draft => setStep({ name: 'handOver', draft })}
        />
      )}
    </Screen>
  );
}
