import { formatCount, type Catalog, type HourEntry } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { formatShortDate } from '../../services/format';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Section from '../Section';
import HourEntryRow from './HourEntryRow';

interface ScheduledReviewSheetProps {
  isVisible: boolean;
  entries: readonly HourEntry[];
  catalog: Catalog | undefined;
  onOpenEntry(entry: HourEntry): void;
  onApprove(): void;
  onClose(): void;
}

export default function ScheduledReviewSheet({
  isVisible,
  entries,
  catalog,
  onOpenEntry,
  onApprove,
  onClose,
}: ScheduledReviewSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Worked as scheduled"
      onClose={onClose}
      footer={
        <Button
          label={`Approve ${formatCount(entries.length, 'shift')}`}
          isDisabled={entries.length === 0}
          onPress={onApprove}
        />
      }
    >
      <AppText>
        Approve these if you worked them as shown. If one ran longer or shorter,
        tap it to correct it first.
      </AppText>
      {entries.map(entry => (
        <Section key={entry.id} title={formatShortDate(entry.date)}>
          <HourEntryRow entry={entry} catalog={catalog} onOpen={onOpenEntry} />
        </Section>
      ))}
    </BottomSheet>
  );
}
