import {
  canMarkPresent,
  getScanWindowStatus,
  MINUTE_MS,
  SCAN_LEAD_MINUTES,
  type ConferenceRoster,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import ConferenceSummary from '../../components/conferences/ConferenceSummary';
import CorrectionSheet from '../../components/conferences/CorrectionSheet';
import DeleteConferenceDialog from '../../components/conferences/DeleteConferenceDialog';
import RosterRow from '../../components/conferences/RosterRow';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import ProgressOverlay from '../../components/ProgressOverlay';
import ScreenFooter from '../../components/ScreenFooter';
import SearchField from '../../components/SearchField';
import Tabs from '../../components/Tabs';
import { useAttendanceCorrection } from '../../hooks/conferences/useAttendanceCorrection';
import { useConferenceActions } from '../../hooks/conferences/useConferenceActions';
import { useCurrentTime } from '../../hooks/conferences/useCurrentTime';
import { useRosterFilter } from '../../hooks/conferences/useRosterFilter';
import { useCatalog } from '../../hooks/useCatalog';
import { getLocationName } from '../../services/catalog';
import type { RosterTab } from '../../types/conferences';
import type { LoadState } from '../../types/loadState';

const EMPTY_STATES: Record<RosterTab | 'search', EmptyStateProps> = {
  present: {
    icon: 'account-clock-outline',
    title: 'No attendance recorded',
    message: `Trainees can scan the code from ${SCAN_LEAD_MINUTES} minutes before the start until the end.`,
  },
  absent: {
    icon: 'account-check-outline',
    title: 'Nobody is absent',
    message: 'Every trainee of the program is recorded as present.',
  },
  search: {
    icon: 'account-search-outline',
    title: 'Nobody by that name here',
    message: 'Check the spelling, or look in the other tab.',
  },
};

interface ConferenceDetailProps extends ConferenceRoster {
  loadState: LoadState;
}

export default function ConferenceDetail({
  conference,
  entries,
  loadState,
}: ConferenceDetailProps): ReactElement {
  const catalog = useCatalog().data;
  const now = useCurrentTime(MINUTE_MS);
  const filter = useRosterFilter(entries);
  const correction = useAttendanceCorrection(conference.id, entries);
  const { shareLink, deletion, deleteDialog, openCode, openEditor } =
    useConferenceActions(conference, correction.discardGuard.leaveScreen);

  return (
    <>
      <ListBody
        loadState={loadState}
        items={filter.visibleEntries}
        getKey={entry => entry.userId}
        header={
          <>
            <Card>
              <ConferenceSummary
                conference={conference}
                locationName={getLocationName(catalog, conference.locationId)}
                now={now}
              />
              <ButtonRow>
                <Button
                  label="Edit"
                  icon="pencil-outline"
                  variant="secondary"
                  isCompact
                  onPress={openEditor}
                />
                <Button
                  label="Delete"
                  icon="trash-can-outline"
                  variant="dangerOutline"
                  isCompact
                  onPress={deleteDialog.open}
                />
              </ButtonRow>
            </Card>
            <Tabs
              options={filter.tabOptions}
              value={filter.tab}
              onChange={filter.setTab}
            />
            <SearchField
              label="Search trainees"
              value={filter.searchText}
              onChange={filter.setSearchText}
            />
          </>
        }
        renderItem={entry => (
          <RosterRow
            entry={entry}
            conferenceStart={conference.start}
            isCorrectable={
              entry.attendance !== null || canMarkPresent(conference, now)
            }
            isDisabled={correction.isPending}
            onCorrect={correction.openForm}
          />
        )}
        emptyState={EMPTY_STATES[filter.searchText ? 'search' : filter.tab]}
      />
      {getScanWindowStatus(conference, now) !== 'closed' && (
        <ScreenFooter>
          <ButtonRow>
            <Button
              label="Projector link"
              icon="share-variant-outline"
              variant="secondary"
              onPress={shareLink.run}
            />
            <Button label="Show code" onPress={openCode} />
          </ButtonRow>
        </ScreenFooter>
      )}
      <ProgressOverlay {...shareLink.progressProps} />
      <CorrectionSheet form={correction} />
      <DeleteConferenceDialog
        isVisible={deleteDialog.isOpen}
        conference={conference}
        deletion={deletion}
        onClose={deleteDialog.close}
      />
    </>
  );
}
