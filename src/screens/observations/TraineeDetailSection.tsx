import {
  listComparableEpaPoints,
  OBSERVATION_EXPIRY_DAYS,
  type Observation,
  type ObservationState,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import LevelChart from '../../components/observations/LevelChart';
import Section from '../../components/Section';
import { useEpaProgress } from '../../hooks/observations/useEpaProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface TraineeDetailSectionProps {
  observation: Observation;
  state: ObservationState;
}

/** The part of a summary that only the trainee sees. */
export default function TraineeDetailSection({
  observation: { epaId, supervisorId },
  state,
}: TraineeDetailSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { rows } = useEpaProgress();
  const progress = rows.find(({ epa }) => epa.id === epaId)?.progress;
  return (
    <>
      {state === 'expired' && (
        <Notice
          tone="brand"
          message={`This request was not answered within ${OBSERVATION_EXPIRY_DAYS} days.`}
        >
          <Button
            label="Ask again"
            variant="secondary"
            isCompact
            onPress={() =>
              navigation.replace('NewObservation', { epaId, supervisorId })
            }
          />
        </Notice>
      )}
      {progress && (
        <Card>
          <Section title="Your level over time">
            <LevelChart points={listComparableEpaPoints(progress)} />
          </Section>
        </Card>
      )}
    </>
  );
}
