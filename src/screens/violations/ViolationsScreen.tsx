import type { ReactElement } from 'react';
import CautionCard from '../../components/hours/CautionCard';
import ViolationCard from '../../components/hours/ViolationCard';
import ListBody from '../../components/ListBody';
import Screen from '../../components/Screen';
import { useHours, useRecentCautions } from '../../hooks/hours/useHours';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export default function ViolationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const hours = useHours();
  const cautions = useRecentCautions(hours);
  return (
    <Screen title="Violations">
      <ListBody
        loadState={hours.loadState}
        items={hours.violations}
        header={
          cautions.length > 0 &&
          cautions.map(caution => (
            <CautionCard
              key={`${caution.rule}:${caution.entryIds[0]}`}
              caution={caution}
            />
          ))
        }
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
