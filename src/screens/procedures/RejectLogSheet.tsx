import type { Catalog, ProcedureLog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import ListRow from '../../components/ListRow';
import ReasonSheet from '../../components/ReasonSheet';
import type { ReasonForm } from '../../hooks/forms/useReasonForm';
import { formatInstant } from '../../services/format';
import { getProcedureName } from '../../services/procedures/logDescriptions';

interface RejectLogSheetProps {
  form: ReasonForm<ProcedureLog>;
  catalog: Catalog | undefined;
}

export default function RejectLogSheet({
  form,
  catalog,
}: RejectLogSheetProps): ReactElement {
  const log = form.item;
  return (
    <ReasonSheet
      form={form}
      title="Reject this log"
      hint="The trainee sees this and can resubmit. Leave out patient identifiers."
      submitLabel="Reject"
      isDestructive
    >
      {log && (
        <ListRow
          icon="needle"
          title={getProcedureName(catalog, log.procedureId)}
          subtitle={`${log.traineeName} · ${formatInstant(log.performedAt)}`}
        />
      )}
    </ReasonSheet>
  );
}
