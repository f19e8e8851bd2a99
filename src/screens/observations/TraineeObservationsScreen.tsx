import { useCallback, useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import ListBody from '../../components/ListBody';
import EpaProgressCard from '../../components/observations/EpaProgressCard';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenToolbar from '../../components/ScreenToolbar';
import Tabs from '../../components/Tabs';
import { useEpaProgress } from '../../hooks/observations/useEpaProgress';
import { useObservations } from '../../hooks/observations/useObservations';
import { combineLoadStates } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { NO_EPAS_STATE } from './emptyStates';
import ObservationList from './ObservationList';

const TABS = [
  { value: 'history', label: 'History' },
  { value: 'progress', label: 'Progress' },
] as const;
type Tab = (typeof TABS)[number]['value'];

export default function TraineeObservationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const history = useObservations();
  const progress = useEpaProgress();
  const [tab, setTab] = useState<Tab>('history');
  const startObservation = useCallback(
    (epaId?: string) => navigation.navigate('NewObservation', { epaId }),
    [navigation],
  );

  const loadState = combineLoadStates(history.loadState, progress.loadState);
  return (
    <Screen title="Observations">
      <ScreenToolbar>
        <Tabs options={TABS} value={tab} onChange={setTab} />
      </ScreenToolbar>
      {tab === 'history' ? (
        <ObservationList
          loadState={loadState}
          rows={history.rows}
          rowScreen="ObservationDetail"
          emptyState={{
            icon: 'eye-outline',
            title: 'No observations yet',
            message:
              'When a supervisor has watched you work, tap New observation to ask for a rating.',
          }}
        />
      ) : (
        <ListBody
          loadState={{ ...loadState, loadMore: undefined }}
          items={progress.rows}
          getKey={row => row.epa.id}
          renderItem={row => (
            <EpaProgressCard {...row} onObserve={startObservation} />
          )}
          emptyState={NO_EPAS_STATE}
        />
      )}
      <ScreenFooter>
        <Button
          label="New observation"
          icon="plus"
          onPress={startObservation}
        />
      </ScreenFooter>
    </Screen>
  );
}
