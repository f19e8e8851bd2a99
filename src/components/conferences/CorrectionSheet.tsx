import type { ConferenceRosterEntry } from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { ReasonForm } from '../../hooks/forms/useReasonForm';
import ListRow from '../ListRow';
import ReasonSheet from '../ReasonSheet';

export default function CorrectionSheet({
  form,
}: {
  form: ReasonForm<ConferenceRosterEntry>;
}): ReactElement {
  const isRemoval = Boolean(form.item?.attendance);
  return (
    <ReasonSheet
      form={form}
      title="Correct attendance"
      hint="Coordinators see it on the roster."
      submitLabel={isRemoval ? 'Remove record' : 'Mark present'}
      isDestructive={isRemoval}
    >
      {form.item && (
        <ListRow icon="account-outline" title={form.item.fullName} />
      )}
    </ReasonSheet>
  );
}
