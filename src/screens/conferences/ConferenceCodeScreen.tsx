import { SCAN_LEAD_MINUTES } from '@wardtally/domain';
import type { ReactElement } from 'react';
import CodeCard from '../../components/conferences/CodeCard';
import MessageBody from '../../components/MessageBody';
import FigureCard from '../../components/FigureCard';
import LoadFallback from '../../components/LoadFallback';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useConferenceCode } from '../../hooks/conferences/useConferenceCode';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { getErrorMessage } from '../../services/errors';

const WINDOW_NOTICES = {
  not_open: `Scans count only from ${SCAN_LEAD_MINUTES} minutes before the start.`,
  closed: 'This conference has ended, so scans no longer count.',
};

function CodeBody({ conferenceId }: { conferenceId: string }): ReactElement {
  const { code, loadState } = useConferenceCode(conferenceId);
  if (code) {
    return (
      <ScrollBody>
        {code.windowStatus !== 'open' && (
          <Notice tone="pending" message={WINDOW_NOTICES[code.windowStatus]} />
        )}
        <CodeCard code={code} />
        <FigureCard
          icon="account-group-outline"
          tone="done"
          figure={`${code.attendeeCount} present`}
          caption="Open Wardtally and tap Scan"
        />
      </ScrollBody>
    );
  }
  if (loadState.hasData && loadState.error) {
    return (
      <MessageBody
        icon="qrcode-remove"
        title="The code could not be renewed"
        message={getErrorMessage(loadState.error)}
        action={{ label: 'Retry', onPress: loadState.reload }}
      />
    );
  }
  return <LoadFallback loadState={loadState} />;
}

export default function ConferenceCodeScreen(): ReactElement {
  const { conferenceId, title } = useRouteParams<'ConferenceCode'>();
  return (
    <Screen title={title}>
      <CodeBody conferenceId={conferenceId} />
    </Screen>
  );
}
