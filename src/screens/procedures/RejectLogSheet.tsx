import type { Catalog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import ListRow from '../../components/ListRow';
import type { LogRejectionForm } from '../../hooks/procedures/useLogRejection';
import { formatInstant } from '../../services/format';
import { getProcedureName } from '../../services/procedures/logDescriptions';

interface RejectLogSheetProps {
  rejection: LogRejectionForm;
  catalog: Catalog | undefined;
}

export default function RejectLogSheet({
  rejection,
  catalog,
}: RejectLogSheetProps): ReactElement {
  const { log } = rejection;
  return (
    <BottomSheet
      isVisible={rejection.isOpen}
      title="Reject this log"
      onClose={rejection.close}
      footer={
        <>
          <ErrorNotice error={rejection.error} />
          <Button
            label="Reject"
            variant="danger"
            isLoading={rejection.isPending}
            onPress={rejection.submit}
          />
        </>
      }
    >
      {log && (
        <ListRow
          icon="needle"
          title={getProcedureName(catalog, log.procedureId)}
          subtitle={`${log.traineeName} · ${formatInstant(log.performedAt)}`}
        />
      )}
      <FormTextField
        control={rejection.control}
        name="reason"
        label="Reason"
        hint="The trainee sees this and can resubmit. Leave out patient identifiers."
        multiline
      />
    </BottomSheet>
  );
}
