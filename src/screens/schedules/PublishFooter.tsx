import { formatCount, type SchedulePreview } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import ScreenFooter from '../../components/ScreenFooter';
import { usePublishPreview } from '../../hooks/schedules/usePublishPreview';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  countChanges,
  describeWarnings,
} from '../../services/schedules/previewItems';

interface PublishFooterProps {
  preview: SchedulePreview;
  correction: Pick<AsyncAction, 'isPending' | 'error'>;
}

export default function PublishFooter({
  preview,
  correction,
}: PublishFooterProps): ReactElement {
  const { publish, discardGuard } = usePublishPreview(preview);
  const warningDialog = useDisclosure();
  const warnings = describeWarnings(preview);
  const changeCount = countChanges(preview.counts);

  function publishPreview(): void {
    warningDialog.close();
    publish.run(preview.checksum);
  }

  return (
    <>
      <ScreenFooter>
        <ErrorNotice error={publish.error ?? correction.error} />
        <Button
          label={
            changeCount > 0
              ? `Publish ${formatCount(changeCount, 'change')}`
              : 'Nothing to publish'
          }
          isDisabled={changeCount === 0}
          isLoading={publish.isPending || correction.isPending}
          onPress={warnings ? warningDialog.open : publishPreview}
        />
      </ScreenFooter>
      <ConfirmDialog
        isVisible={warningDialog.isOpen}
        icon="alert-outline"
        title="Publish anyway?"
        message={warnings}
        confirmLabel="Publish"
        onConfirm={publishPreview}
        onCancel={warningDialog.close}
      />
      <DiscardDialog {...discardGuard.dialogProps} />
    </>
  );
}
