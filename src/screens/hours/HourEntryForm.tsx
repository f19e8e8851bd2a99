import {
  ApiError,
  explainViolation,
  isDateEditable,
  type Catalog,
} from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import EntryStatusActions from '../../components/hours/EntryStatusActions';
import HourEntryFields from '../../components/hours/HourEntryFields';
import ShiftPresetChips from '../../components/hours/ShiftPresetChips';
import Notice from '../../components/Notice';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import { useEntryEditor } from '../../hooks/hours/useEntryEditor';
import type { HoursData } from '../../hooks/hours/useHours';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeHourFields } from '../../services/hours/hourOutboxKinds';
import { listShiftPresets } from '../../services/hours/shiftPresets';
import type { HoursRoutes } from '../../types/hours';
import FailedItemNotice from '../settings/FailedItemNotice';

interface HourEntryFormProps {
  params: HoursRoutes['HourEntry'];
  hours: HoursData;
  catalog: Catalog;
}

export default function HourEntryForm({
  params,
  hours,
  catalog,
}: HourEntryFormProps): ReactElement {
  const navigation = useAppNavigation();
  const editor = useEntryEditor(params, hours);
  const { fields, savedEntry, failedItem, command, discardGuard } = editor;
  const setFields = useLatestCallback(editor.setFields);
  // Fixed at opening, so that a sync does not reorder the chips under a finger.
  const [presets] = useState(() => listShiftPresets(hours.entries, catalog));

  const conflictingId =
    command.error instanceof ApiError
      ? command.error.conflictingId
      : failedItem?.failure?.conflictingId;
  const conflictingEntry = hours.entries.find(
    entry =>
      entry.id === conflictingId && isDateEditable(entry.date, hours.today),
  );

  return (
    <>
      <ScrollBody>
        {failedItem && (
          <FailedItemNotice
            item={failedItem}
            onResolved={() => discardGuard.leaveScreen()}
          />
        )}
        {editor.hasConflict && savedEntry && (
          <Notice
            tone="planned"
            message={`The latest version is ${describeHourFields(savedEntry, catalog)}. Saving replaces it.`}
          />
        )}
        {'date' in params && (
          <ShiftPresetChips
            presets={presets}
            fields={fields}
            catalog={catalog}
            onChange={setFields}
          />
        )}
        {'entryId' in params && savedEntry && (
          <EntryStatusActions
            entry={savedEntry}
            isDisabled={command.isPending}
            onCommand={command.run}
          />
        )}
        <HourEntryFields
          fields={fields}
          today={hours.today}
          catalog={catalog}
          durationError={editor.durationError}
          locationError={editor.locationError}
          onChange={setFields}
        />
        {editor.forecast.length > 0 && (
          <Notice
            tone="pending"
            message={`${editor.forecast.map(explainViolation).join(' ')} Save the hours as you worked them.`}
          />
        )}
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={command.error} />
        {conflictingEntry && (
          <Button
            label="Open that shift"
            variant="secondary"
            isCompact
            onPress={() =>
              navigation.push('HourEntry', { entryId: conflictingEntry.id })
            }
          />
        )}
        <ButtonRow>
          <Button
            label="Save"
            variant="secondary"
            isDisabled={command.isPending}
            onPress={() => command.run('save')}
          />
          <Button
            label="Save and approve"
            isDisabled={command.isPending}
            onPress={() => command.run('save-and-approve')}
          />
        </ButtonRow>
      </ScreenFooter>
      <DiscardDialog {...discardGuard.dialogProps} />
    </>
  );
}
