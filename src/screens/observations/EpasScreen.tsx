import { formatCount } from '@wardtally/domain';
import { useCallback, type ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import ListBody from '../../components/ListBody';
import ListRow from '../../components/ListRow';
import EpaCard from '../../components/observations/EpaCard';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import { useEpas } from '../../hooks/observations/useEpas';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export default function EpasScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { epas, loadState, missingStarterCount, addStarters } = useEpas();
  const openEditor = useCallback(
    (epaId?: string) => navigation.navigate('EpaEditor', { epaId }),
    [navigation],
  );
  return (
    <Screen title="Observed activities">
      <ListBody
        loadState={loadState}
        items={epas}
        getKey={epa => epa.id}
        renderItem={epa => <EpaCard epa={epa} onOpen={openEditor} />}
        header={
          missingStarterCount > 0 && (
            <Card>
              <ListRow
                title="Starter set"
                subtitle="The AAMC’s Core Entrustable Professional Activities for Entering Residency, with short titles of our own and four levels of supervision. You can edit each one."
              />
              <ErrorNotice error={addStarters.error} />
              <Button
                label={`Add ${formatCount(missingStarterCount, 'AAMC Core EPA')}`}
                variant="secondary"
                isCompact
                isLoading={addStarters.isPending}
                onPress={addStarters.run}
              />
            </Card>
          )
        }
        emptyState={{
          icon: 'eye-outline',
          title: 'No activities yet',
          message:
            'Add the starter set or your own activities, so that trainees can be observed.',
        }}
      />
      <ScreenFooter>
        <Button label="New activity" icon="plus" onPress={openEditor} />
      </ScreenFooter>
    </Screen>
  );
}
