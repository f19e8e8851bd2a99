import { getScanWindowStatus, type Conference } from '@wardtally/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { formatConferenceTime } from '../../services/conferences/conferenceFormat';
import { toDeviceLocal } from '../../services/deviceTime';
import ListRow from '../ListRow';
import Row from '../Row';
import StatusPill from '../StatusPill';

export interface ConferenceSummaryProps {
  conference: Conference;
  locationName: string;
  now: Date;
}

/** The content of a conference's card. `children` go to the right of the title. */
export default function ConferenceSummary({
  conference,
  locationName,
  now,
  children,
}: PropsWithChildren<ConferenceSummaryProps>): ReactElement {
  const windowStatus = getScanWindowStatus(conference, now);
  return (
    <>
      <ListRow
        icon="presentation"
        tone={windowStatus === 'open' ? 'done' : 'brand'}
        title={conference.title}
        subtitle={formatConferenceTime(conference, toDeviceLocal(now).date)}
      >
        {children}
      </ListRow>
      <Row gap="xs" isWrapping>
        {windowStatus === 'open' && (
          <StatusPill tone="done" label="Scanning open" />
        )}
        {windowStatus !== 'not_open' && (
          <StatusPill
            tone="brand"
            label={`${conference.attendeeCount} present`}
          />
        )}
        <StatusPill
          tone="neutral"
          icon="map-marker-outline"
          label={locationName}
        />
        {conference.seriesId !== null && (
          <StatusPill tone="neutral" icon="repeat" label="Weekly" />
        )}
      </Row>
    </>
  );
}
