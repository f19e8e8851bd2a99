import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import { formatLongDate } from '../../services/format';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';

interface GreetingCardProps {
  fullName: string;
  today: string;
}

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default function GreetingCard({
  fullName,
  today,
}: GreetingCardProps): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="label" color={colors.success}>
          {getGreeting(new Date().getHours())}
        </AppText>
        <AppText variant="title">{fullName}</AppText>
        <AppText variant="caption">{formatLongDate(today)}</AppText>
      </Column>
    </Card>
  );
}
