import {
  formatCount,
  getDateBounds,
  getEditableRange,
  SHIFT_CHANGES,
  type SchedulePreview,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { formatDateRange } from '../../services/format';
import { describeWarnings } from '../../services/schedules/previewItems';
import { formatTimeZone } from '../../services/schedules/shiftFields';
import { SHIFT_CHANGE_DISPLAY } from '../../types/schedules';
import Card from '../Card';
import ListRow from '../ListRow';
import Notice from '../Notice';
import Row from '../Row';
import StatusPill from '../StatusPill';

interface PreviewSummaryProps {
  preview: SchedulePreview;
  fileName: string | undefined;
  timeZone: string;
  today: string;
}

function PreviewSummary({
  preview,
  fileName,
  timeZone,
  today,
}: PreviewSummaryProps): ReactElement {
  const { shifts, counts } = preview;
  const range =
    shifts.length > 0 && getDateBounds(shifts.map(({ date }) => date));
  const warnings = describeWarnings(preview);
  const firstEditableDate = getEditableRange(today).from;
  const expiredCount = shifts.filter(
    ({ change, date }) =>
      (change === 'new' || change === 'changed') && date < firstEditableDate,
  ).length;

  return (
    <Card>
      <ListRow
        icon={fileName ? 'file-table-outline' : 'calendar-edit'}
        title={
          range ? formatDateRange(range.from, range.to) : 'No shifts to publish'
        }
        subtitle={[fileName, formatTimeZone(timeZone)]
          .filter(Boolean)
          .join(' · ')}
      />
      {range && (
        <Row isWrapping>
          {SHIFT_CHANGES.filter(change => counts[change] > 0).map(change => (
            <StatusPill
              key={change}
              tone={SHIFT_CHANGE_DISPLAY[change].tone}
              label={`${counts[change]} ${change}`}
            />
          ))}
        </Row>
      )}
      {warnings !== '' && <Notice tone="pending" message={warnings} />}
      {warnings === '' && range && (
        <Notice
          tone="done"
          message="No trainee would break a duty-hour rule."
        />
      )}
      {expiredCount > 0 && (
        <Notice
          tone="pending"
          message={`${formatCount(expiredCount, 'shift is', 'shifts are')} too far in the past for trainees to approve. Check the dates.`}
        />
      )}
    </Card>
  );
}

export default memo(PreviewSummary);
