import type { AssignedShift, SchedulePreview } from '@wardtally/domain';
import { useCallback, type ReactElement } from 'react';
import ListBody from '../../components/ListBody';
import ForecastCard from '../../components/schedules/ForecastCard';
import OmittedShiftsCard from '../../components/schedules/OmittedShiftsCard';
import PreviewFilters from '../../components/schedules/PreviewFilters';
import PreviewShiftCard from '../../components/schedules/PreviewShiftCard';
import PreviewSummary from '../../components/schedules/PreviewSummary';
import ProblemCard from '../../components/schedules/ProblemCard';
import { usePreviewList } from '../../hooks/schedules/usePreviewList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { LoadState } from '../../types/loadState';
import type { PreviewItem } from '../../types/schedules';

interface PreviewBodyProps {
  loadState: LoadState;
  preview: SchedulePreview;
  fileName: string | undefined;
  onWithdrawOmitted(isEnabled: boolean): void;
}

export default function PreviewBody({
  loadState,
  preview,
  fileName,
  onWithdrawOmitted,
}: PreviewBodyProps): ReactElement {
  const { user } = useSession();
  const navigation = useAppNavigation();
  const today = useToday();
  const catalog = useCatalog().data;
  const list = usePreviewList(preview);
  const isFromFile = fileName !== undefined;

  const openCorrection = useCallback(
    (row: number, shift: AssignedShift) =>
      navigation.navigate('ScheduleCorrection', {
        previewId: preview.id,
        row,
        shift,
      }),
    [navigation, preview.id],
  );

  function renderItem(item: PreviewItem): ReactElement {
    const cardProps = { catalog, onCorrect: openCorrection };
    switch (item.kind) {
      case 'violation':
        return (
          <ForecastCard
            {...cardProps}
            violation={item.violation}
            shifts={item.shifts}
            isFromFile={isFromFile}
            onShowShifts={list.showTraineeShifts}
          />
        );
      case 'problem':
        return (
          <ProblemCard
            {...cardProps}
            problem={item.problem}
            isFromFile={isFromFile}
          />
        );
      case 'shift':
        return <PreviewShiftCard {...cardProps} shift={item.shift} />;
    }
  }

  return (
    <ListBody
      // Each tab starts at the top of its list.
      key={list.tab}
      loadState={loadState}
      items={list.items}
      getKey={item => item.key}
      renderItem={renderItem}
      header={
        <>
          <PreviewSummary
            preview={preview}
            fileName={fileName}
            timeZone={user.programTimeZone}
            today={today}
          />
          {preview.omittedCount > 0 && (
            <OmittedShiftsCard
              shiftCount={preview.omittedCount}
              isWithdrawing={preview.withdrawsOmitted}
              onChange={onWithdrawOmitted}
            />
          )}
          <PreviewFilters preview={preview} list={list} />
        </>
      }
      emptyState={{
        icon: 'calendar-search',
        title: 'No shifts to show',
        message: list.searchText
          ? 'Check the spelling, or clear the search.'
          : 'Go back to change what you entered.',
      }}
    />
  );
}
