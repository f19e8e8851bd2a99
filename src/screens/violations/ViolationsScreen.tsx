import type { ReactElement } from 'react';
import ViolationCard from '../../components/hours/ViolationCard';
import ListBody from '../../components/ListBody';
import Screen from '../../components/Screen';
import { useHours } from '../../hooks/hours/useHours';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export default function ViolationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { violations, loadState } = useHours();
  return (
    <Screen title="Violations">
      <ListBody
        loadState={loadState}
        items={violations}
        getKey={({ rule, entryIds }) => `${rule}:${entryIds[0]}`}
        renderItem={violation => (
          <ViolationCard
            violation={violation}
            onPress={() =>
              navigation.navigate('ViolationDetail', {
                rule: violation.rule,
                entryIds: violation.entryIds,
              })
            }
          />
        )}
        emptyState={{
          icon: 'shield-check-outline',
          title: 'No violations',
          message: 'The hours you have logged are within the duty-hour rules.',
        }}
      />
    </Screen>
  );
}
