import type { ReactElement } from 'react';
import ActivityLevelsCard from '../../components/reports/ActivityLevelsCard';
import Screen from '../../components/Screen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import ReviewListBody from './ReviewListBody';

export default function TraineeLevelsScreen(): ReactElement {
  const params = useRouteParams<'TraineeLevels'>();
  return (
    <Screen title="Observation levels">
      <ReviewListBody
        params={params}
        selectItems={review => review.activities}
        getKey={activity => activity.epaId}
        renderItem={activity => <ActivityLevelsCard activity={activity} />}
        emptyState={{
          icon: 'eye-outline',
          title: 'No observations in this period',
          message: 'Go back to choose a longer period.',
        }}
      />
    </Screen>
  );
}
