import {
  describeOnDeviceRatings,
  formatCount,
  listComparableEpaPoints,
  type ReviewActivity,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import LevelChart from '../observations/LevelChart';

function ActivityLevelsCard({
  activity,
}: {
  activity: ReviewActivity;
}): ReactElement {
  const { code, title, observationCount } = activity;
  const points = listComparableEpaPoints(activity);
  return (
    <Card>
      <ListRow
        title={title}
        subtitle={[
          code,
          formatCount(observationCount, 'observation'),
          describeOnDeviceRatings(activity),
        ]
          .filter(Boolean)
          .join(' · ')}
      />
      <AppText variant="label" color={colors.brand}>
        Latest: {points[points.length - 1].levelLabel}
      </AppText>
      <LevelChart points={points} />
    </Card>
  );
}

export default memo(ActivityLevelsCard);
