import {
  DUTY_RULE_LABELS,
  explainViolation,
  formatRuleValue,
  type Violation,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import { formatDateRange } from '../../services/format';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Row from '../Row';
import StatusPill from '../StatusPill';

interface ViolationCardProps {
  violation: Violation;
  onPress?(): void;
}

export default function ViolationCard({
  violation,
  onPress,
}: ViolationCardProps): ReactElement {
  const { rule, periodStart, periodEnd, measured, limit } = violation;
  return (
    <Card onPress={onPress}>
      <ListRow
        icon="alert"
        tone="problem"
        title={DUTY_RULE_LABELS[rule]}
        subtitle={formatDateRange(periodStart, periodEnd)}
      >
        {onPress && <Icon name="chevron-right" color={colors.muted} />}
      </ListRow>
      <AppText>{explainViolation(violation)}</AppText>
      <Row isWrapping>
        <StatusPill
          tone="problem"
          label={`Measured ${formatRuleValue(rule, measured)}`}
        />
        <StatusPill
          tone="neutral"
          label={`Limit ${formatRuleValue(rule, limit)}`}
        />
      </Row>
    </Card>
  );
}
