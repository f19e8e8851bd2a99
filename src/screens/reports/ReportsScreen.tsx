import {
  describeReportTrainee,
  PROGRAM_REPORT_KINDS,
  type ReportKind,
} from '@wardtally/domain';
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
import SelectField from '../../components/SelectField';
import { useReportDownload } from '../../hooks/reports/useReportDownload';
import { useReportRange } from '../../hooks/reports/useReportRange';
import { useReportTrainees } from '../../hooks/reports/useReportTrainees';

const KINDS: ReportKind[] = [...PROGRAM_REPORT_KINDS, 'review-packet'];
const ALL_TRAINEES = { value: 'all', label: 'All trainees' };

export default function ReportsScreen(): ReactElement {
  const { data: trainees = [], ...loadState } = useReportTrainees();
  const [kind, setKind] = useState(KINDS[0]);
  const [traineeId, setTraineeId] = useState(ALL_TRAINEES.value);
  const rangeFields = useReportRange();
  const download = useReportDownload();

  const { range, error: rangeError } = rangeFields;
  const isPacket = kind === 'review-packet';
  const trainee = trainees.find(({ id }) => id === traineeId);
  const traineeOptions = trainees.map(option => ({
    value: option.id,
    label: option.fullName,
    description: describeReportTrainee(option),
  }));

  function downloadPacket(): void {
    if (trainee) {
      download.run(reports => reports.downloadPacket(trainee, range));
    }
  }

  return (
    <Screen title="Reports">
      <ScrollBody loadState={loadState}>
        <ReportKindField kinds={KINDS} value={kind} onChange={setKind} />
        <SelectField
          label="Trainee"
          placeholder="Choose a trainee"
          options={
            isPacket ? traineeOptions : [ALL_TRAINEES, ...traineeOptions]
          }
          value={traineeId}
          onChange={setTraineeId}
        />
        <ReportRangeFields {...rangeFields} />
      </ScrollBody>
      {loadState.hasData && (
        <ScreenFooter>
          <ErrorNotice error={download.error} />
          {isPacket ? (
            <PacketButton
              isDisabled={!trainee || rangeError !== undefined}
              onPress={downloadPacket}
            />
          ) : (
            <SheetButtons
              isDisabled={rangeError !== undefined}
              onPress={format =>
                download.run(reports =>
                  reports.downloadProgramSheet(
                    { kind, format, range },
                    trainee,
                  ),
                )
              }
            />
          )}
        </ScreenFooter>
      )}
      <ProgressOverlay {...download.progressProps} />
    </Screen>
  );
}
