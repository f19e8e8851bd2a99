import {
  countEditableDaysLeft,
  formatCount,
  formatMonthDay,
  type HourEntry,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../Button';
import Notice from '../Notice';

interface ExpiryNoticeProps {
  /** Unapproved entries near the end of the edit window, oldest first. */
  entries: readonly HourEntry[];
  today: string;
  onOpenEntry(entry: HourEntry): void;
}

function formatDeadline(daysLeft: number): string {
  if (daysLeft === 0) {
    return 'tonight';
  }
  return daysLeft === 1 ? 'tomorrow night' : `in ${daysLeft} days`;
}

export default function ExpiryNotice({
  entries,
  today,
  onOpenEntry,
}: ExpiryNoticeProps): ReactElement | null {
  if (entries.length === 0) {
    return null;
  }
  const [oldest, ...others] = entries;
  const date = formatMonthDay(oldest.date);
  const deadline = formatDeadline(countEditableDaysLeft(oldest.date, today));
  const othersNote =
    others.length > 0
      ? ` ${formatCount(others.length, 'more shift')} will lock soon.`
      : '';
  return (
    <Notice
      tone="pending"
      icon="lock-clock"
      message={`Your ${date} shift is not approved and locks ${deadline}.${othersNote}`}
    >
      <Button
        label={`Review ${date}`}
        variant="secondary"
        isCompact
        onPress={() => onOpenEntry(oldest)}
      />
    </Notice>
  );
}
