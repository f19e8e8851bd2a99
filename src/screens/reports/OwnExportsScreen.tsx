import type { ReportKind } from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import ErrorNotice from '../../components/ErrorNotice';
import ProgressOverlay from '../../components/ProgressOverlay';
import PacketButton from '../../components/reports/PacketButton';
import ReportKindField from '../../components/reports/ReportKindField';
import ReportRangeFields from '../../components/reports/ReportRangeFields';
import SheetButtons from '../../components/reports/SheetButtons';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import { useReportDownload } from '../../hooks/reports/useReportDownload';
import { useReportRange } from '../../hooks/reports/useReportRange';
import { useSession } from '../../hooks/useSession';

const RESIDENT_KINDS: ReportKind[] = [
  'hours',
  'procedure-logs',
  'review-packet',
];
const STUDENT_KINDS: ReportKind[] = ['review-packet'];

export default function OwnExportsScreen(): ReactElement {
  const { user } = useSession();
  const kinds = user.role === 'gme' ? RESIDENT_KINDS : STUDENT_KINDS;
  const [kind, setKind] = useState(kinds[0]);
  const rangeFields = useReportRange();
  const download = useReportDownload();

  const { range } = rangeFields;
  const isRangeInvalid = rangeFields.error !== undefined;

  return (
    <Screen title="Export my records">
      <ScrollBody>
        <ReportKindField kinds={kinds} value={kind} onChange={setKind} />
        <ReportRangeFields {...rangeFields} />
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={download.error} />
        {kind === 'review-packet' ? (
          <PacketButton
            isDisabled={isRangeInvalid}
            onPress={() =>
              download.run(reports => reports.downloadOwnPacket(range))
            }
          />
        ) : (
          <SheetButtons
            isDisabled={isRangeInvalid}
            onPress={format =>
              download.run(reports =>
                reports.downloadOwnSheet({ kind, format, range }),
              )
            }
          />
        )}
      </ScreenFooter>
      <ProgressOverlay {...download.progressProps} />
    </Screen>
  );
}
