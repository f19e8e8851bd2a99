import type { ReactElement } from 'react';
import TraineeConferenceCard from '../../components/reports/TraineeConferenceCard';
import Screen from '../../components/Screen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import { useToday } from '../../hooks/useToday';
import { getLocationName } from '../../services/catalog';
import ReviewListBody from './ReviewListBody';

export default function TraineeAttendanceScreen(): ReactElement {
  const params = useRouteParams<'TraineeAttendance'>();
  const catalog = useCatalog().data;
  const today = useToday();
  return (
    <Screen title="Attendance">
      <ReviewListBody
        params={params}
        selectItems={review => [...review.conferences].reverse()}
        getKey={conference => conference.id}
        renderItem={conference => (
          <TraineeConferenceCard
            conference={conference}
            locationName={getLocationName(catalog, conference.locationId)}
            today={today}
          />
        )}
        emptyState={{
          icon: 'qrcode-scan',
          title: 'No conferences in this period',
          message: 'Go back to choose a longer period.',
        }}
      />
    </Screen>
  );
}
