import type { Observation, ObservationState } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { formatInstant } from '../../services/format';
import { formatLevel } from '../../services/observations/observationFormat';
import { OBSERVATION_STATE_DISPLAY } from '../../types/observations';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import ListRow from '../ListRow';
import StatusPill from '../StatusPill';
import LevelLine from './LevelLine';

interface ObservationSummaryProps {
  observation: Observation;
  state: ObservationState;
}

export default function ObservationSummary({
  observation,
  state,
}: ObservationSummaryProps): ReactElement {
  const { level, levels, comment, expiresAt } = observation;
  const { label, tone } = OBSERVATION_STATE_DISPLAY[state];
  return (
    <>
      <Card>
        <ListRow title={observation.epaTitle} subtitle={observation.epaCode}>
          <StatusPill label={label} tone={tone} />
        </ListRow>
        <DetailRow label="Trainee" value={observation.traineeName} />
        <DetailRow label="Supervisor" value={observation.supervisorName} />
        <DetailRow
          label="Observed"
          value={formatInstant(observation.observedAt)}
        />
        {state === 'requested' && expiresAt !== null && (
          <DetailRow label="Expires" value={formatInstant(expiresAt)} />
        )}
        {observation.mode === 'on_device' && (
          <AppText variant="caption">Recorded on the trainee’s device</AppText>
        )}
      </Card>
      {level !== null && (
        <Card>
          <AppText variant="figure" role="heading">
            {formatLevel(level, levels.length)}
          </AppText>
          {levels.map((levelLabel, index) => (
            <LevelLine
              key={index}
              level={index + 1}
              label={levelLabel}
              isSelected={index + 1 === level}
            />
          ))}
        </Card>
      )}
      {comment !== '' && (
        <Card>
          <AppText variant="label" role="heading">
            Comment
          </AppText>
          <AppText selectable>{comment}</AppText>
        </Card>
      )}
    </>
  );
}
