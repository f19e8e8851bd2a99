import type { ReactElement } from 'react';
import ListBody from '../../components/ListBody';
import HourHistoryCard from '../../components/reports/HourHistoryCard';
import ReviewHeading from '../../components/reports/ReviewHeading';
import Screen from '../../components/Screen';
import { useHourHistory } from '../../hooks/reports/useHourHistory';
import { useTraineeReview } from '../../hooks/reports/useTraineeReview';
import { combineLoadStates } from '../../hooks/useApiQuery';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';

export default function TraineeHourHistoryScreen(): ReactElement {
  const params = useRouteParams<'TraineeHourHistory'>();
  const review = useTraineeReview(params).data;
  const history = useHourHistory(params.traineeId);
  const catalog = useCatalog();
  return (
    <Screen title="History of hours">
      <ListBody
        loadState={combineLoadStates(history, catalog)}
        items={history.items}
        getKey={event => String(event.id)}
        header={
          review && (
            <ReviewHeading
              review={review}
              caption="Every change, newest first. Only the trainee can change hours that they reported."
            />
          )
        }
        renderItem={event => (
          <HourHistoryCard event={event} catalog={catalog.data} />
        )}
        emptyState={{
          icon: 'history',
          title: 'No changes yet',
          message:
            'They appear when the trainee logs hours or you publish shifts.',
        }}
      />
    </Screen>
  );
}
