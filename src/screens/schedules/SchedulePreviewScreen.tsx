import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useCorrectPreview } from '../../hooks/schedules/useCorrectPreview';
import { useSchedulePreview } from '../../hooks/schedules/useSchedulePreview';
import { useRouteParams } from '../../hooks/useAppNavigation';
import type { StatusDisplay } from '../../types/display';
import PreviewBody from './PreviewBody';
import PublishFooter from './PublishFooter';

const DRAFT_BADGE: StatusDisplay = {
  label: 'Not published yet',
  tone: 'planned',
};

export default function SchedulePreviewScreen(): ReactElement {
  const { previewId, fileName } = useRouteParams<'SchedulePreview'>();
  const preview = useSchedulePreview(previewId);
  const correction = useCorrectPreview(previewId);
  return (
    // The menu would close the form below this screen without asking.
    <Screen title="Preview" badge={DRAFT_BADGE} hasMenu={false}>
      {preview.data ? (
        <>
          <PreviewBody
            loadState={preview}
            preview={preview.data}
            fileName={fileName}
            onWithdrawOmitted={isEnabled =>
              correction.run({ kind: 'withdraw_omitted', isEnabled })
            }
          />
          <PublishFooter preview={preview.data} correction={correction} />
        </>
      ) : (
        <LoadFallback loadState={preview} />
      )}
    </Screen>
  );
}
