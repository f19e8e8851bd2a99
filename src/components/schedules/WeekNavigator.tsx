import { addDays, getScheduleWeek, isDateInRange } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import { formatDateRange } from '../../services/format';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from '../Row';
import Touchable from '../Touchable';

interface WeekNavigatorProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

export default function WeekNavigator({
  date,
  today,
  onChange,
}: WeekNavigatorProps): ReactElement {
  const week = getScheduleWeek(date);
  const isCurrentWeek = isDateInRange(today, week);
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        isRaised
        onPress={() => onChange(addDays(date, -7))}
      />
      <Touchable onPress={() => onChange(today)} style={styles.title}>
        <AppText variant="rowTitle" isCentered>
          {formatDateRange(week.from, week.to)}
        </AppText>
        <AppText
          variant="caption"
          color={isCurrentWeek ? undefined : colors.brand}
          isCentered
        >
          {isCurrentWeek ? 'This week' : 'Go to today'}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next week"
        isRaised
        onPress={() => onChange(addDays(date, 7))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, justifyContent: 'center' },
});
