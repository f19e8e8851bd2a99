import { matchesSearch, type Privilege } from '@wardtally/domain';
import { useCallback, useState, type ReactElement } from 'react';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import PrivilegeCard from '../../components/procedures/PrivilegeCard';
import Screen from '../../components/Screen';
import ScreenToolbar from '../../components/ScreenToolbar';
import SearchField from '../../components/SearchField';
import Tabs from '../../components/Tabs';
import { usePrivileges } from '../../hooks/procedures/usePrivileges';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import type { SelectOption } from '../../types/display';

type DepartmentTab = 'home' | 'other';

const TABS: SelectOption<DepartmentTab>[] = [
  { value: 'home', label: 'Home department' },
  { value: 'other', label: 'Other departments' },
];

const EMPTY_STATES: Record<DepartmentTab | 'search', EmptyStateProps> = {
  home: {
    icon: 'shield-outline',
    title: 'No procedures set up yet',
    message: 'They appear here once your coordinator adds them.',
  },
  other: {
    icon: 'shield-outline',
    title: 'Nothing from other departments yet',
    message: 'A confirmed log counts toward the department of its location.',
  },
  search: {
    icon: 'magnify',
    title: 'No procedure matches',
    message: 'Check the spelling, or try the other tab.',
  },
};

export default function PrivilegesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { homeDepartmentId } = useSession().user;
  const privileges = usePrivileges();
  const [tab, setTab] = useState<DepartmentTab>('home');
  const [query, setQuery] = useState('');

  const matches = (privileges.data ?? []).filter(
    ({ departmentId, procedureName }) =>
      tab === (departmentId === homeDepartmentId ? 'home' : 'other') &&
      matchesSearch(procedureName, query),
  );
  const openLogs = useCallback(
    ({ procedureId, departmentId }: Privilege) =>
      navigation.navigate('PrivilegeLogs', { procedureId, departmentId }),
    [navigation],
  );

  return (
    <Screen title="Privileges">
      <ScreenToolbar>
        <Tabs options={TABS} value={tab} onChange={setTab} />
      </ScreenToolbar>
      <ListBody
        key={tab}
        loadState={privileges}
        items={matches}
        getKey={({ procedureId, departmentId }) =>
          `${procedureId}:${departmentId}`
        }
        header={
          <SearchField
            label="Search procedures"
            value={query}
            onChange={setQuery}
          />
        }
        emptyState={EMPTY_STATES[query.trim() ? 'search' : tab]}
        renderItem={privilege => (
          <PrivilegeCard
            privilege={privilege}
            showsDepartment={tab === 'other'}
            onOpen={openLogs}
          />
        )}
      />
    </Screen>
  );
}
