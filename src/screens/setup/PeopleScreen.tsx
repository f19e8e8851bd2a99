import { formatCount, type MembershipStatus } from '@wardtally/domain';
import { useCallback, type ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenToolbar from '../../components/ScreenToolbar';
import SearchField from '../../components/SearchField';
import MemberCard from '../../components/setup/MemberCard';
import Tabs from '../../components/Tabs';
import { usePeople } from '../../hooks/setup/usePeople';
import { useSetupStatus } from '../../hooks/setup/useSetupStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SelectOption } from '../../types/display';
import WaitingWorkLinks from './WaitingWorkLinks';

const TABS: SelectOption<MembershipStatus>[] = [
  { value: 'active', label: 'Active' },
  { value: 'deactivated', label: 'Deactivated' },
];
const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'Nobody matches',
  message: 'Search by name, email address, role or department.',
};
// The active list always holds the coordinator.
const NOBODY_DEACTIVATED: EmptyStateProps = {
  icon: 'account-off-outline',
  title: 'Nobody is deactivated',
  message:
    'When someone leaves, open them under Active and deactivate them. Their records are kept.',
};

export default function PeopleScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { loadState, rows, status, setStatus, query, setQuery } = usePeople();
  const formerAssignees = useSetupStatus().data?.formerAssignees ?? [];
  const isSearching = query.trim() !== '';
  const openMember = useCallback(
    (id: string) => navigation.navigate('MemberEditor', { id }),
    [navigation],
  );
  return (
    <Screen title="People">
      <ScreenToolbar>
        <Tabs options={TABS} value={status} onChange={setStatus} />
        <SearchField label="Search people" value={query} onChange={setQuery} />
      </ScreenToolbar>
      <ListBody
        key={status}
        loadState={loadState}
        items={rows}
        getKey={member => member.id}
        renderItem={member => (
          <MemberCard member={member} onOpen={openMember} />
        )}
        header={
          <>
            {!isSearching && <WaitingWorkLinks assignees={formerAssignees} />}
            {rows.length > 0 && (
              <AppText variant="caption">
                {formatCount(rows.length, 'person', 'people')}
              </AppText>
            )}
          </>
        }
        emptyState={isSearching ? NO_MATCHES : NOBODY_DEACTIVATED}
      />
      <ScreenFooter>
        <Button
          label="Add people"
          icon="plus"
          onPress={() => navigation.navigate('AddPeople', {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
