import type { ViolationKey, ViolationRecord } from '@wardtally/domain';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SyncLabel from '../../components/SyncLabel';
import { useExplanation } from '../../hooks/hours/useExplanation';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface ExplanationSectionProps {
  violation: ViolationKey;
  storedViolations: readonly ViolationRecord[];
}

export default function ExplanationSection({
  violation,
  storedViolations,
}: ExplanationSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { text, syncState } = useExplanation(violation, storedViolations);
  const { rule, entryIds } = violation;
  return (
    <Card>
      <AppText variant="rowTitle">Your explanation</AppText>
      <AppText>
        {text || 'You can tell your coordinator what happened.'}
      </AppText>
      <SyncLabel state={syncState} />
      <Button
        label={text ? 'Edit explanation' : 'Add an explanation'}
        variant="secondary"
        isCompact
        onPress={() =>
          navigation.navigate('ViolationExplanation', { rule, entryIds })
        }
      />
    </Card>
  );
}
