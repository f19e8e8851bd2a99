import {
  PROCEDURE_LOG_PAGE_SIZE,
  PROCEDURE_LOG_STATUSES,
  type ProcedureLogStatus,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import type { EmptyStateProps } from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import { useLogList } from '../../hooks/procedures/useLogList';
import { useActionableLogCount } from '../../hooks/procedures/useLogOverview';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import type { SelectOption } from '../../types/display';
import { LOG_STATUS_DISPLAY } from '../../types/procedures';
import LogListBody from './LogListBody';

type StatusFilter = ProcedureLogStatus | 'all';

const EMPTY_STATES: Record<StatusFilter, EmptyStateProps> = {
  all: {
    icon: 'needle',
    title: 'No procedures logged yet',
    message: 'Log your first one below. It works without signal too.',
  },
  pending: {
    icon: 'clock-outline',
    title: 'No pending logs',
    message: 'A log waits here until your observer confirms it.',
  },
  confirmed: {
    icon: 'check-circle-outline',
    title: 'No confirmed logs yet',
    message: 'Logs that your observer confirms count toward your privileges.',
  },
  rejected: {
    icon: 'check-circle-outline',
    title: 'No rejected logs',
    message: 'If an observer returns a log, correct and resubmit it here.',
  },
};

function listFilterOptions(
  rejectedCount: number,
): SelectOption<StatusFilter>[] {
  const statusOptions = PROCEDURE_LOG_STATUSES.map(value => {
    const { label } = LOG_STATUS_DISPLAY[value];
    const hasCount = value === 'rejected' && rejectedCount > 0;
    return { value, label: hasCount ? `${label} (${rejectedCount})` : label };
  });
  return [{ value: 'all', label: 'All' }, ...statusOptions];
}

export default function ProceduresScreen(): ReactElement {
  const navigation = useAppNavigation();
  // The filter is a route param, so that submitting a log resets it.
  const { status, lastSubmission } = useRouteParams<'Procedures'>() ?? {};
  const list = useLogList({ status });
  const rejectedCount = useActionableLogCount();

  return (
    <Screen title="My procedures">
      <LogListBody
        list={list}
        hasOlderLogs={list.logs.length >= PROCEDURE_LOG_PAGE_SIZE}
        emptyState={EMPTY_STATES[status ?? 'all']}
        header={
          <ChipGroup
            label="Status"
            options={listFilterOptions(rejectedCount)}
            value={status ?? 'all'}
            onChange={filter =>
              navigation.setParams({
                status: filter === 'all' ? undefined : filter,
              })
            }
          />
        }
      />
      <ScreenFooter>
        {lastSubmission && (
          <Button
            label="Log another like this"
            icon="repeat"
            variant="secondary"
            onPress={() =>
              navigation.navigate('ProcedureLogger', { preset: lastSubmission })
            }
          />
        )}
        <Button
          label="Log a procedure"
          icon="plus"
          onPress={() => navigation.navigate('ProcedureLogger', {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
