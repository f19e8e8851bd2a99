import type { TraineeConference } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { formatConferenceTime } from '../../services/conferences/conferenceFormat';
import AppText from '../AppText';
import AttendanceCard from '../AttendanceCard';
import Card from '../Card';
import ListRow from '../ListRow';
import Row from '../Row';
import StatusPill from '../StatusPill';

interface TraineeConferenceCardProps {
  conference: TraineeConference;
  locationName: string;
  today: string;
}

function TraineeConferenceCard({
  conference,
  locationName,
  today,
}: TraineeConferenceCardProps): ReactElement {
  if (conference.attendance) {
    return (
      <AttendanceCard
        record={{ ...conference.attendance, conference }}
        locationName={locationName}
        today={today}
      />
    );
  }
  return (
    <Card>
      <ListRow
        icon="minus-circle-outline"
        tone="neutral"
        title={conference.title}
        subtitle={formatConferenceTime(conference, today)}
      />
      <Row isSpread isWrapping>
        <AppText variant="caption">{locationName}</AppText>
        <StatusPill tone="neutral" label="Not recorded" />
      </Row>
    </Card>
  );
}

export default memo(TraineeConferenceCard);
