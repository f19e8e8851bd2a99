import type { Catalog, ProcedureLog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { getLocationName } from '../../services/catalog';
import { getProcedureName } from '../../services/procedures/logDescriptions';
import {
  hasSameProcedureAndLocation,
  listRepeatableLogs,
  pickAvailableChoices,
} from '../../services/procedures/logOptions';
import type { LogPreset } from '../../types/procedures';
import ChipGroup from '../ChipGroup';
import Field from '../Field';

const LABEL = 'Your recent procedures';

interface RecentLogChipsProps {
  catalog: Catalog;
  recentLogs: readonly ProcedureLog[];
  draft: LogPreset;
  onChange(choices: LogPreset): void;
}

/** Sets the location, procedure and observer with one tap. */
export default function RecentLogChips({
  catalog,
  recentLogs,
  draft,
  onChange,
}: RecentLogChipsProps): ReactElement | null {
  const logs = listRepeatableLogs(catalog, recentLogs);
  if (logs.length === 0) {
    return null;
  }
  const options = logs.map(({ procedureId, locationId }, index) => ({
    value: index,
    label: `${getProcedureName(catalog, procedureId)} · ${getLocationName(catalog, locationId)}`,
  }));
  return (
    <Field label={LABEL}>
      <ChipGroup
        label={LABEL}
        options={options}
        value={logs.findIndex(log => hasSameProcedureAndLocation(log, draft))}
        onChange={index => onChange(pickAvailableChoices(catalog, logs[index]))}
      />
    </Field>
  );
}
