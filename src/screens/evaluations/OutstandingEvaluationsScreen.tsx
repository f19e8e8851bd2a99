import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import OutstandingCard from '../../components/evaluations/OutstandingCard';
import ListBody from '../../components/ListBody';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenToolbar from '../../components/ScreenToolbar';
import Tabs from '../../components/Tabs';
import ListRow from '../../components/ListRow';
import { useOutstandingCommand } from '../../hooks/evaluations/useOutstandingCommand';
import { useOutstandingEvaluations } from '../../hooks/evaluations/useOutstandingEvaluations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import type { OutstandingRow } from '../../types/evaluations';

const TABS = [
  { value: 'assignment', label: 'By assignment' },
  { value: 'evaluation', label: 'By evaluator' },
] as const;

const EMPTY_MESSAGES = {
  assignment: 'Assign a form, then follow its progress here.',
  evaluation:
    'Open evaluations of trainees are listed here, including those that they request.',
};

const DIALOGS = {
  remind: {
    icon: 'email-outline',
    title: 'Send a reminder?',
    message: 'Each evaluator who has not finished gets one email.',
    confirmLabel: 'Send reminder',
  },
  withdraw: {
    icon: 'trash-can-outline',
    title: 'Withdraw what is open?',
    message:
      'It leaves the evaluator’s To do list and can no longer be submitted. Completed evaluations are kept.',
    confirmLabel: 'Withdraw',
    isDestructive: true,
  },
} as const;

export default function OutstandingEvaluationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [kind, setKind] = useState<OutstandingRow['kind']>('assignment');
  const { rows, loadState } = useOutstandingEvaluations(kind);
  const { command, isOpen, openDialog, closeDialog, write } =
    useOutstandingCommand();

  return (
    <Screen title="Outstanding evaluations">
      <ScreenToolbar>
        <Tabs options={TABS} value={kind} onChange={value => setKind(value)} />
      </ScreenToolbar>
      <ListBody
        key={kind}
        loadState={loadState}
        items={rows}
        getKey={row => row.id}
        renderItem={row => (
          <OutstandingCard row={row} today={today} onCommand={openDialog} />
        )}
        emptyState={{
          icon: 'clipboard-check-outline',
          title: 'Nothing outstanding',
          message: EMPTY_MESSAGES[kind],
        }}
      />
      <ScreenFooter>
        <Button
          label="Assign a form"
          icon="plus"
          onPress={() => navigation.navigate('AssignEvaluations')}
        />
      </ScreenFooter>
      {command && (
        <ConfirmDialog
          {...DIALOGS[command.action]}
          isVisible={isOpen}
          isLoading={write.isPending}
          onConfirm={() => write.run(command)}
          onCancel={closeDialog}
        >
          <ListRow
            icon="clipboard-text-outline"
            title={command.row.title}
            subtitle={command.row.subtitle}
          />
          <ErrorNotice error={write.error} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
