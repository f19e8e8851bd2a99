import { MAX_SCHEDULE_FILE_MB } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ProgressOverlay from '../../components/ProgressOverlay';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import { useScheduleImport } from '../../hooks/schedules/useScheduleImport';
import { NetworkError } from '../../services/errors';

const COLUMN_HINTS = {
  Trainee: 'An email address, or a name that fits one person',
  Date: '2027-01-31, 1/31/2027 or Jan 31, 2027',
  'Start and End':
    '07:00, 0700, 7:00 AM or 7a. An end at or before the start is on the next day.',
  Location: 'The name of one of your program’s locations',
  'End date (optional)': 'Needed for a shift over 24 hours',
  'Type (optional)': 'Clinical, Moonlighting or At-home call',
};

export default function ScheduleImportScreen(): ReactElement {
  const {
    chooseFile,
    resendFile,
    isUploading,
    dateOrderQuestion,
    error,
    downloadTemplate,
  } = useScheduleImport();
  return (
    <Screen title="Import a schedule">
      {/* The key scrolls to the top, where the question is. */}
      <ScrollBody key={dateOrderQuestion}>
        {dateOrderQuestion ? (
          <Notice
            tone="pending"
            icon="calendar-question"
            message={dateOrderQuestion}
          >
            <ButtonRow>
              <Button
                label="Month first"
                isCompact
                onPress={() => resendFile('month_first')}
              />
              <Button
                label="Day first"
                isCompact
                onPress={() => resendFile('day_first')}
              />
            </ButtonRow>
          </Notice>
        ) : null}
        <Card>
          <ListRow
            icon="file-table-outline"
            title="One row for each shift"
            subtitle={`Excel (xlsx) or CSV, up to ${MAX_SCHEDULE_FILE_MB} MB. You see a preview before anything is published.`}
          />
          <ButtonRow>
            <Button
              label="Excel template"
              icon="download"
              variant="secondary"
              isCompact
              isDisabled={isUploading}
              onPress={() => downloadTemplate.run('xlsx')}
            />
            <Button
              label="CSV template"
              icon="download"
              variant="secondary"
              isCompact
              isDisabled={isUploading}
              onPress={() => downloadTemplate.run('csv')}
            />
          </ButtonRow>
        </Card>
        <Section title="Columns, in any order">
          <Card>
            {Object.entries(COLUMN_HINTS).map(([title, hint]) => (
              <ListRow key={title} title={title} subtitle={hint} />
            ))}
          </Card>
        </Section>
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={error}>
          {error instanceof NetworkError && (
            <Button
              label="Retry"
              variant="secondary"
              isCompact
              onPress={() => resendFile()}
            />
          )}
        </ErrorNotice>
        <Button
          label="Choose a file"
          icon="file-upload-outline"
          variant={dateOrderQuestion ? 'secondary' : 'primary'}
          isLoading={isUploading}
          onPress={chooseFile}
        />
      </ScreenFooter>
      <ProgressOverlay {...downloadTemplate.progressProps} />
    </Screen>
  );
}
