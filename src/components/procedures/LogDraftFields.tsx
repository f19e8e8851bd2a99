import {
  getCreditedDepartmentId,
  type Catalog,
  type LocalDateTime,
  type LogField,
  type ProcedureLog,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { listLocationOptions } from '../../services/catalog';
import { fromDeviceLocal, toDeviceLocal } from '../../services/deviceTime';
import {
  listObserverOptions,
  listProcedureOptions,
  pickAvailableChoices,
  sortRecentFirst,
} from '../../services/procedures/logOptions';
import type { LogDraft } from '../../types/procedures';
import DateTimeField from '../DateTimeField';
import SelectField from '../SelectField';
import ProgramLogFields from './ProgramLogFields';

interface LogDraftFieldsProps {
  draft: LogDraft;
  savedLog: ProcedureLog | undefined;
  catalog: Catalog;
  definitions: readonly LogField[];
  recentLogs: readonly ProcedureLog[];
  today: string;
  timeError?: string;
  onChange(changes: Partial<LogDraft>): void;
}

export default function LogDraftFields({
  draft,
  savedLog,
  catalog,
  definitions,
  recentLogs,
  today,
  timeError,
  onChange,
}: LogDraftFieldsProps): ReactElement {
  const locations = listLocationOptions(catalog, draft.locationId);
  const location = catalog.locations.find(({ id }) => id === draft.locationId);
  const departmentId = location && getCreditedDepartmentId(location, savedLog);
  const department = catalog.departments.find(({ id }) => id === departmentId);
  const procedures = listProcedureOptions(
    catalog,
    draft.locationId,
    draft.procedureId,
  );
  const performedAt = toDeviceLocal(draft.performedAt);

  function changeLocation(locationId: string): void {
    if (locationId !== draft.locationId) {
      onChange(pickAvailableChoices(catalog, { ...draft, locationId }));
    }
  }

  function changeTime(changes: Partial<LocalDateTime>): void {
    onChange({
      performedAt: fromDeviceLocal({
        ...performedAt,
        ...changes,
      }).toISOString(),
    });
  }

  return (
    <>
      <SelectField
        label="Location"
        options={sortRecentFirst(locations, recentLogs, 'locationId')}
        value={draft.locationId}
        hint={department && `Counts toward ${department.name}.`}
        onChange={changeLocation}
      />
      <SelectField
        label="Procedure"
        options={sortRecentFirst(procedures, recentLogs, 'procedureId')}
        value={draft.procedureId}
        placeholder={location ? undefined : 'Choose a location first'}
        hint={
          location && procedures.length === 0
            ? 'No procedures are set up here. Choose another location, or ask your coordinator.'
            : undefined
        }
        isDisabled={procedures.length === 0}
        onChange={procedureId => onChange({ procedureId })}
      />
      <DateTimeField
        label="Date"
        mode="date"
        value={performedAt.date}
        maxDate={today}
        onChange={date => changeTime({ date })}
      />
      <DateTimeField
        label="Time"
        mode="time"
        value={performedAt.time}
        error={timeError}
        onChange={time => changeTime({ time })}
      />
      <ProgramLogFields
        definitions={definitions}
        texts={draft.fieldTexts}
        onChange={fieldTexts => onChange({ fieldTexts })}
      />
      <SelectField
        label="Observer"
        options={sortRecentFirst(
          listObserverOptions(catalog),
          recentLogs,
          'observerId',
        )}
        value={draft.observerId}
        onChange={observerId => onChange({ observerId })}
      />
    </>
  );
}
