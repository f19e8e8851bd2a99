import {
  formatMonthDay,
  getVisibleRange,
  isDateInRange,
  type HourEntry,
  type Location,
} from '@wardtally/domain';
import type { UserMail } from '../../../mail/mail-queue';
import { ShiftTimeConverter } from '../shift-time-converter';
import type { EntryChange } from './shift-changes';

/** "Jan 9, 19:00 to Jan 10, 07:00, Trauma Bay (moonlighting)" */
function describeShift(
  entry: HourEntry,
  locations: readonly Location[],
  converter: ShiftTimeConverter,
): string {
  const start = converter.toLocal(entry.start);
  const end = converter.toLocal(entry.end);
  const endDate =
    end.date === start.date ? '' : `${formatMonthDay(end.date)}, `;
  const location = locations.find(({ id }) => id === entry.locationId);
  const type =
    entry.type === 'clinical' ? '' : ` (${entry.type.replaceAll('_', ' ')})`;
  return `${formatMonthDay(start.date)}, ${start.time} to ${endDate}${end.time}, ${location?.name}${type}`;
}

/**
 * Builds one mail per trainee. It names only dates that the trainee can see,
 * so a shift that moves out of the visible range reads as removed.
 */
export function buildShiftMails(
  changes: readonly EntryChange[],
  locations: readonly Location[],
  timeZone: string,
  now: Date,
): UserMail[] {
  const converter = new ShiftTimeConverter(timeZone);
  const visibleRange = getVisibleRange(
    converter.toLocal(now.toISOString()).date,
  );
  const isVisible = (entry: HourEntry | undefined): entry is HourEntry =>
    entry !== undefined && isDateInRange(entry.date, visibleRange);
  const describeEntry = (entry: HourEntry): string =>
    describeShift(entry, locations, converter);

  const linesByUserId = new Map<string, string[]>();
  function addLine({ userId }: HourEntry, line: string): void {
    linesByUserId.set(userId, [...(linesByUserId.get(userId) ?? []), line]);
  }
  for (const { before, after } of changes) {
    if (isVisible(before) && isVisible(after)) {
      addLine(
        after,
        `Changed: ${describeEntry(after)}\n  It was: ${describeEntry(before)}`,
      );
    } else if (isVisible(after)) {
      addLine(after, `Added: ${describeEntry(after)}`);
    } else if (isVisible(before)) {
      addLine(before, `Removed: ${describeEntry(before)}`);
    }
  }

  return [...linesByUserId].map(([userId, lines]) => ({
    userId,
    subject: 'Your schedule has changed',
    text: [
      'Your program coordinator has changed your schedule.',
      lines.join('\n'),
      `Times are in the ${timeZone} time zone. Open Hours in Wardtally to see your shifts.`,
    ].join('\n\n'),
  }));
}
