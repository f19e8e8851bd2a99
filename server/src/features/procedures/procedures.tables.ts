import type {
  LogField,
  LogFieldValues,
  ProcedureLog,
  Supervision,
  SupervisionOverride,
} from '@wardtally/domain';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../db/columns';

interface ProcedureLogTable extends Omit<
  ProcedureLog,
  'fields' | 'fieldDefinitions' | 'traineeName' | 'observerName'
> {
  programId: string;
  fields: JsonColumn<LogFieldValues>;
}

export interface ProceduresTables {
  procedures: {
    id: Generated<string>;
    programId: string;
    name: string;
    target: Generated<number>;
    supervision: Generated<Supervision>;
    retired: Generated<boolean>;
    version: Generated<number>;
  };
  procedure_locations: {
    procedureId: string;
    locationId: string;
  };
  log_field_sets: {
    programId: string;
    version: number;
    fields: JsonColumn<LogField[]>;
  };
  procedure_logs: ProcedureLogTable;
  supervision_overrides: SupervisionOverride;
}
