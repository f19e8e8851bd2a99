import {
  getWindowRange,
  getWindowTotals,
  isViolationInRange,
  type HourEntry,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ExpiryNotice from '../../components/hours/ExpiryNotice';
import HourDayCard from '../../components/hours/HourDayCard';
import HoursSummaryCard from '../../components/hours/HoursSummaryCard';
import ScheduledReviewSheet from '../../components/hours/ScheduledReviewSheet';
import ListBody from '../../components/ListBody';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import { useRecentCautions } from '../../hooks/hours/useHours';
import { useHoursList } from '../../hooks/hours/useHoursList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';

export default function HoursScreen(): ReactElement {
  const navigation = useAppNavigation();
  const hours = useHoursList();
  const { today, catalog, batches, approveBatch } = hours;
  const cautions = useRecentCautions(hours);
  const reviewSheet = useDisclosure();
  const hasPending = batches.pending.length > 0;
  const hasScheduled = batches.scheduled.length > 0;
  const recentViolations = hours.violations.filter(violation =>
    isViolationInRange(violation, getWindowRange(today)),
  );

  const addEntry = useLatestCallback((date: string) =>
    navigation.navigate('HourEntry', { date }),
  );
  const openEntry = useLatestCallback((entry: HourEntry) => {
    reviewSheet.close();
    navigation.navigate('HourEntry', { entryId: entry.id });
  });
  const approveEntry = useLatestCallback(hours.approveEntry);
  const openViolations = useLatestCallback(() =>
    navigation.navigate('Violations'),
  );

  function approveScheduled(): void {
    reviewSheet.close();
    approveBatch.run('scheduled');
  }

  return (
    <Screen title="Hours">
      <ListBody
        loadState={{ ...hours.loadState, loadMore: undefined }}
        items={hours.days}
        getKey={day => day.date}
        header={
          <>
            <HoursSummaryCard
              totals={getWindowTotals(hours.entries, today)}
              violationCount={recentViolations.length}
              cautionCount={cautions.length}
              onOpenOutlook={() => navigation.navigate('Outlook')}
              onOpenViolations={openViolations}
            />
            <ExpiryNotice
              entries={hours.expiringEntries}
              today={today}
              onOpenEntry={openEntry}
            />
          </>
        }
        renderItem={day => (
          <HourDayCard
            day={day}
            today={today}
            catalog={catalog}
            onAddEntry={addEntry}
            onOpenEntry={openEntry}
            onApproveEntry={approveEntry}
            onOpenViolations={openViolations}
          />
        )}
      />
      {(hasPending || hasScheduled) && (
        <ScreenFooter>
          <ButtonRow>
            {hasScheduled && (
              <Button
                label="Worked as scheduled"
                variant="secondary"
                isCompact={hasPending}
                onPress={reviewSheet.open}
              />
            )}
            {hasPending && (
              <Button
                label="Approve all pending"
                icon={hasScheduled ? undefined : 'check-all'}
                isCompact={hasScheduled}
                isDisabled={approveBatch.isPending}
                onPress={() => approveBatch.run('pending')}
              />
            )}
          </ButtonRow>
        </ScreenFooter>
      )}
      <ScheduledReviewSheet
        isVisible={reviewSheet.isOpen}
        entries={batches.scheduled}
        catalog={catalog}
        onOpenEntry={openEntry}
        onApprove={approveScheduled}
        onClose={reviewSheet.close}
      />
    </Screen>
  );
}
