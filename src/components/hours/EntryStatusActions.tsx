import type { HourEntry } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatShortDate, formatTimeRange } from '../../services/format';
import { HOUR_STATUS_DISPLAY } from '../../types/hours';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import Row from '../Row';
import StatusPill from '../StatusPill';

interface EntryStatusActionsProps {
  entry: HourEntry;
  isDisabled: boolean;
  onCommand(command: 'delete' | 'did-not-work' | 'undo-did-not-work'): void;
}

/** Shows a saved entry's status, with Delete or "Did not work" by its source. */
export default function EntryStatusActions({
  entry,
  isDisabled,
  onCommand,
}: EntryStatusActionsProps): ReactElement {
  const deleteDialog = useDisclosure();
  const isNotWorked = entry.status === 'did_not_work';

  function confirmDelete(): void {
    deleteDialog.close();
    onCommand('delete');
  }

  return (
    <Card>
      <Row isSpread isWrapping>
        <StatusPill {...HOUR_STATUS_DISPLAY[entry.status]} />
        {entry.source === 'manual' ? (
          <Button
            label="Delete"
            icon="trash-can-outline"
            variant="dangerOutline"
            isCompact
            isDisabled={isDisabled}
            onPress={deleteDialog.open}
          />
        ) : (
          <Button
            label={isNotWorked ? 'I did work this shift' : 'Did not work'}
            variant="secondary"
            isCompact
            isDisabled={isDisabled}
            onPress={() =>
              onCommand(isNotWorked ? 'undo-did-not-work' : 'did-not-work')
            }
          />
        )}
      </Row>
      <ConfirmDialog
        isVisible={deleteDialog.isOpen}
        icon="trash-can-outline"
        title="Delete this entry?"
        message={`${formatShortDate(entry.date)}, ${formatTimeRange(entry)} will no longer count toward your hours.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={deleteDialog.close}
      />
    </Card>
  );
}
