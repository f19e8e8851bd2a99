import type { ReactElement } from 'react';
import Grid from '../../components/Grid';
import GreetingCard from '../../components/home/GreetingCard';
import HomeTile from '../../components/home/HomeTile';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useHome } from '../../hooks/home/useHome';
import { useOpenRoute } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import HoursHomeSection from '../hours/HoursHomeSection';
import SyncHomeSection from '../settings/SyncHomeSection';
import SetupHomeSection from '../setup/SetupHomeSection';
import ReportsHomeSection from '../reports/ReportsHomeSection';

export default function HomeScreen(): ReactElement {
  const { user } = useSession();
  const today = useToday();
  const openRoute = useOpenRoute();
  const { tiles, pendingCounts, refresh } = useHome();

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
        <Grid>
          {tiles.map(link => (
            <HomeTile
              key={link.name}
              link={link}
              pendingCount={pendingCounts[link.name] ?? 0}
              onPress={() => openRoute(link)}
            />
          ))}
        </Grid>
      </ScrollBody>
    </Screen>
  );
}
