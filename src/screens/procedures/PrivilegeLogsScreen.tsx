import type { ReactElement } from 'react';
import PrivilegeCard from '../../components/procedures/PrivilegeCard';
import Screen from '../../components/Screen';
import { useLogList } from '../../hooks/procedures/useLogList';
import { usePrivileges } from '../../hooks/procedures/usePrivileges';
import { combineLoadStates } from '../../hooks/useApiQuery';
import { useRouteParams } from '../../hooks/useAppNavigation';
import LogListBody from './LogListBody';

export default function PrivilegeLogsScreen(): ReactElement {
  const params = useRouteParams<'PrivilegeLogs'>();
  const list = useLogList({ ...params, status: 'confirmed' });
  const privileges = usePrivileges();
  const privilege = privileges.data?.find(
    ({ procedureId, departmentId }) =>
      procedureId === params.procedureId &&
      departmentId === params.departmentId,
  );

  return (
    <Screen title="Confirmed logs">
      <LogListBody
        list={{
          ...list,
          loadState: combineLoadStates(list.loadState, privileges),
        }}
        header={
          privilege && <PrivilegeCard privilege={privilege} showsDepartment />
        }
        hasOlderLogs={list.logs.length < (privilege?.completed ?? 0)}
        emptyState={{
          icon: 'needle',
          title: 'No confirmed logs yet',
          message:
            'Log this under Procedures. It counts here once your observer confirms it.',
        }}
      />
    </Screen>
  );
}
