import {
  CAUTION_LABELS,
  explainCaution,
  type Caution,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { formatDateRange } from '../../services/format';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import StatusPill from '../StatusPill';

export default function CautionCard({
  caution,
}: {
  caution: Caution;
}): ReactElement {
  return (
    <Card>
      <ListRow
        icon="alert-outline"
        tone="pending"
        title={CAUTION_LABELS[caution.rule]}
        subtitle={formatDateRange(caution.periodStart, caution.periodEnd)}
      >
        <StatusPill tone="pending" label="Caution" />
      </ListRow>
      <AppText>{explainCaution(caution)}</AppText>
    </Card>
  );
}
