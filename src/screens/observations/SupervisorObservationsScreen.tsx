import { useState, type ReactElement } from 'react';
import Screen from '../../components/Screen';
import ScreenToolbar from '../../components/ScreenToolbar';
import Tabs from '../../components/Tabs';
import { useObservations } from '../../hooks/observations/useObservations';
import { isOpenRequest } from '../../services/observations/overlayObservations';
import ObservationList from './ObservationList';

const TABS = [
  { value: 'open', label: 'To do' },
  { value: 'closed', label: 'History' },
] as const;
type Tab = (typeof TABS)[number]['value'];

export default function SupervisorObservationsScreen(): ReactElement {
  const { rows, loadState } = useObservations();
  const [tab, setTab] = useState<Tab>('open');
  return (
    <Screen title="Observations">
      <ScreenToolbar>
        <Tabs options={TABS} value={tab} onChange={setTab} />
      </ScreenToolbar>
      {tab === 'open' ? (
        <ObservationList
          key={tab}
          loadState={{ ...loadState, loadMore: undefined }}
          // Oldest first, because those expire first.
          rows={rows.filter(isOpenRequest).reverse()}
          rowScreen="RateObservation"
          emptyState={{
            icon: 'eye-check-outline',
            title: 'No requests to complete',
            message:
              'When a trainee asks you for a rating, it appears here and in your email.',
          }}
        />
      ) : (
        <ObservationList
          key={tab}
          loadState={loadState}
          rows={rows.filter(row => !isOpenRequest(row))}
          rowScreen="ObservationDetail"
          emptyState={{
            icon: 'eye-outline',
            title: 'No observations yet',
            message:
              'Ratings that you give here, from your email or on a trainee’s phone are listed here.',
          }}
        />
      )}
    </Screen>
  );
}
