import type { ReactElement } from 'react';
import GreetingCard from '../../components/home/GreetingCard';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useRefreshAll } from '../../hooks/home/useRefreshAll';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import HoursHomeSection from '../hours/HoursHomeSection';
import SyncHomeSection from '../settings/SyncHomeSection';
import SetupHomeSection from '../setup/SetupHomeSection';
import ReportsHomeSection from '../reports/ReportsHomeSection';
import TilesHomeSection from './TilesHomeSection';

export default function HomeScreen(): ReactElement {
  const { user } = useSession();
  const today = useToday();
  const refresh = useRefreshAll();

  return (
    <Screen
      title="Home"
      badge={{ label: user.programName, tone: 'done' }}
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
