import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ListBody from '../../components/ListBody';
import ConfirmationCard from '../../components/procedures/ConfirmationCard';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import { useLogConfirmation } from '../../hooks/procedures/useLogConfirmation';
import { useLogList } from '../../hooks/procedures/useLogList';
import { useLogRejection } from '../../hooks/procedures/useLogRejection';
import RejectLogSheet from './RejectLogSheet';

export default function ToConfirmScreen(): ReactElement {
  const { loadState, logs, catalog } = useLogList({ status: 'pending' });
  const { selectedLogs, setSelected, confirmLogs, pendingIds, error } =
    useLogConfirmation(logs);
  const rejection = useLogRejection(logs);
  const hasSelection = selectedLogs.length > 0;
  const isConfirming = pendingIds.length > 0;

  return (
    <Screen title="To confirm">
      <ListBody
        loadState={loadState}
        items={logs}
        getKey={log => log.id}
        header={
          logs.length > 1 && (
            <AppText variant="caption">
              Tick several logs to confirm them together.
            </AppText>
          )
        }
        emptyState={{
          icon: 'check-decagram-outline',
          title: 'Nothing to confirm',
          message: 'Logs appear here when a trainee names you as the observer.',
        }}
        renderItem={log => (
          <ConfirmationCard
            log={log}
            catalog={catalog}
            isSelected={selectedLogs.includes(log)}
            isConfirming={pendingIds.includes(log.id)}
            isDisabled={isConfirming || rejection.isPending}
            onSelect={isSelected => setSelected(log, isSelected)}
            onConfirm={() => confirmLogs([log])}
            onReject={() => rejection.openForm(log)}
          />
        )}
      />
      {(hasSelection || error) && (
        <ScreenFooter>
          <ErrorNotice error={error} />
          {hasSelection && (
            <Button
              label={`Confirm ${selectedLogs.length} selected`}
              icon="check-all"
              isDisabled={isConfirming}
              onPress={() => confirmLogs(selectedLogs)}
            />
          )}
        </ScreenFooter>
      )}
      <RejectLogSheet form={rejection} catalog={catalog} />
    </Screen>
  );
}
