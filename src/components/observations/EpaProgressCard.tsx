import { formatCount, listComparableEpaPoints } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import type { EpaProgressRow } from '../../types/observations';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import LevelChart from './LevelChart';

interface EpaProgressCardProps extends EpaProgressRow {
  onObserve(epaId: string): void;
}

function EpaProgressCard({
  epa,
  progress,
  onObserve,
}: EpaProgressCardProps): ReactElement {
  const countLabel = progress
    ? formatCount(progress.observationCount, 'observation')
    : 'Not observed yet';
  return (
    <Card>
      <ListRow title={epa.title} subtitle={`${epa.code} · ${countLabel}`}>
        {!epa.retired && (
          <IconButton
            icon="plus"
            label={`New observation: ${epa.title}`}
            onPress={() => onObserve(epa.id)}
          />
        )}
      </ListRow>
      {progress && (
        <>
          <AppText variant="label" color={colors.brand}>
            Latest: {progress.points[progress.points.length - 1].levelLabel}
          </AppText>
          <LevelChart points={listComparableEpaPoints(progress)} />
        </>
      )}
    </Card>
  );
}

export default memo(EpaProgressCard);
