import {
  getObservationLevelLabel,
  type ObservationState,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { formatLevel } from '../../services/observations/observationFormat';
import {
  OBSERVATION_STATE_DISPLAY,
  type ObservationRow,
} from '../../types/observations';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import Row from '../Row';
import StatusPill from '../StatusPill';
import SyncLabel from '../SyncLabel';
import { formatInstantDate } from '../../services/format';

interface ObservationCardProps extends ObservationRow {
  state: ObservationState;
  /** The other party: a trainee sees the supervisor, and the reverse. */
  personName: string;
  onOpen(observationId: string): void;
}

function ObservationCard({
  observation,
  syncState,
  state,
  personName,
  onOpen,
}: ObservationCardProps): ReactElement {
  const { id, epaTitle, observedAt, expiresAt, level, levels } = observation;
  const { label, tone, icon } = OBSERVATION_STATE_DISPLAY[state];
  const modeNote = observation.mode === 'on_device' ? ' · On device' : '';
  return (
    <Card onPress={() => onOpen(id)}>
      <ListRow
        icon={icon}
        tone={tone}
        title={epaTitle}
        subtitle={`${personName} · ${formatInstantDate(observedAt)}${modeNote}`}
      />
      {syncState?.status !== 'failed' && (
        <Row isWrapping>
          <StatusPill label={label} tone={tone} />
          {state === 'completed' && level !== null && (
            <AppText variant="caption">
              {formatLevel(level, levels.length)} ·{' '}
              {getObservationLevelLabel(observation)}
            </AppText>
          )}
          {state === 'requested' && expiresAt !== null && !syncState && (
            <AppText variant="caption">
              Expires {formatInstantDate(expiresAt)}
            </AppText>
          )}
        </Row>
      )}
      <SyncLabel state={syncState} />
    </Card>
  );
}

export default memo(ObservationCard);
