import type { ReactElement } from 'react';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useSession } from '../../hooks/useSession';
import { ROLE_LABELS } from '../../types/roles';
import PendingItemsSection from './PendingItemsSection';
import NotificationsSection from './NotificationsSection';
import SecuritySection from './SecuritySection';
import SignOutSection from './SignOutSection';

export default function SettingsScreen(): ReactElement {
  const { user } = useSession();
  return (
    <Screen title="Settings">
      <ScrollBody>
        <Card>
          <ListRow
            icon="account-outline"
            title={user.fullName}
            subtitle={user.email}
          />
          <DetailRow label="Role" value={ROLE_LABELS[user.role]} />
          <DetailRow label="Program" value={user.programName} />
          <DetailRow label="Home department" value={user.homeDepartmentName} />
        </Card>
        <PendingItemsSection />
        <NotificationsSection />
        <SecuritySection />
        <SignOutSection />
      </ScrollBody>
    </Screen>
  );
}
