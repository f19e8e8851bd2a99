import {
  countDaysBetween,
  formatCount,
  getLeaveRange,
  type DateRange,
} from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import DateTimeField from '../../components/DateTimeField';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import SyncLabel from '../../components/SyncLabel';
import { useLeave } from '../../hooks/hours/useLeave';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatDateRange } from '../../services/format';

export default function LeaveScreen(): ReactElement {
  const [editedRange, setEditedRange] = useState<DateRange>();
  const [periodToRemove, setPeriodToRemove] = useState<DateRange>();
  const { loadState, today, periods, changeLeave } = useLeave(() =>
    setEditedRange(undefined),
  );
  const discardGuard = useDiscardGuard(editedRange !== undefined);
  const { from, to } = editedRange ?? { from: today, to: today };
  const allowedRange = getLeaveRange(today);

  function removePeriod(): void {
    if (periodToRemove) {
      changeLeave.run({
        from: periodToRemove.from,
        to: periodToRemove.to,
        isLeave: false,
      });
    }
    setPeriodToRemove(undefined);
  }

  return (
    <Screen title="Leave">
      <ScrollBody loadState={loadState}>
        <AppText>
          Days of leave are left out when your weeks are checked for cautions,
          so a vacation cannot hide heavy weeks.
        </AppText>
        <DateTimeField
          label="First day"
          mode="date"
          value={from}
          minDate={allowedRange.from}
          maxDate={allowedRange.to}
          onChange={date =>
            setEditedRange({
              from: date,
              to: editedRange && to > date ? to : date,
            })
          }
        />
        <DateTimeField
          label="Last day"
          mode="date"
          value={to}
          minDate={from}
          maxDate={allowedRange.to}
          onChange={date => setEditedRange({ from, to: date })}
        />
        <ErrorNotice error={changeLeave.error} />
        <Button
          label="Mark as leave"
          isLoading={changeLeave.isPending}
          onPress={() => changeLeave.run({ from, to, isLeave: true })}
        />
        <Section title="Your leave">
          {periods.length === 0 && <AppText>No leave marked yet.</AppText>}
          {periods.map(period => {
            const title = formatDateRange(period.from, period.to);
            return (
              <Card key={period.from}>
                <ListRow
                  icon="beach"
                  title={title}
                  subtitle={formatCount(
                    countDaysBetween(period.from, period.to) + 1,
                    'day',
                  )}
                >
                  <IconButton
                    icon="trash-can-outline"
                    label={`Remove ${title}`}
                    onPress={() => setPeriodToRemove(period)}
                  />
                </ListRow>
                <SyncLabel state={period.syncState} />
              </Card>
            );
          })}
        </Section>
      </ScrollBody>
      <ConfirmDialog
        isVisible={periodToRemove !== undefined}
        icon="trash-can-outline"
        title="Remove this leave?"
        message="These days will count as ordinary days again."
        confirmLabel="Remove"
        isDestructive
        onConfirm={removePeriod}
        onCancel={() => setPeriodToRemove(undefined)}
      />
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
