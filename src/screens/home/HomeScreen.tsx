import type { ReactElement } from 'react';
import GreetingCard from '../../components/home/GreetingCard';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useHasFailedQuery } from '../../hooks/home/useHasFailedQuery';
import { useRefreshAll } from '../../hooks/home/useRefreshAll';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { StatusDisplay } from '../../types/display';
import HoursHomeSection from '../hours/HoursHomeSection';
import SyncHomeSection from '../settings/SyncHomeSection';
import SetupHomeSection from '../setup/SetupHomeSection';
import ReportsHomeSection from '../reports/ReportsHomeSection';
import TilesHomeSection from './TilesHomeSection';

// In the header, because a notice would move the tiles under a tap.
const OUTDATED_BADGE: StatusDisplay = {
  label: 'Could not update',
  tone: 'pending',
  icon: 'cloud-alert-outline',
};

export default function HomeScreen(): ReactElement {
  const { user } = useSession();
  const today = useToday();
  const refresh = useRefreshAll();
  const isOnline = useIsOnline();
  const onlineBadge: StatusDisplay = useHasFailedQuery()
    ? OUTDATED_BADGE
    : { label: user.programName, tone: 'done' };

  return (
    <Screen
      title="Home"
      badge={isOnline ? onlineBadge : undefined}
      leftButton={
        <IconButton
          icon="refresh"
          label="Refresh"
          isLoading={refresh.isPending}
          onPress={refresh.run}
        />
      }
    >
      <ScrollBody
        loadState={{ hasData: true, error: null, reload: refresh.run }}
      >
        <GreetingCard fullName={user.fullName} today={today} />
        <SyncHomeSection />
        {user.role === 'gme' && <HoursHomeSection />}
        {user.role === 'coordinator' && <SetupHomeSection />}
        {user.role === 'coordinator' && <ReportsHomeSection />}
        <TilesHomeSection />
      </ScrollBody>
    </Screen>
  );
}
