import type { SchedulePreview } from '@wardtally/domain';
import { useCallback, useMemo, useState } from 'react';
import {
  listShiftItems,
  listWarningItems,
  type ChangeFilter,
} from '../../services/schedules/previewItems';
import type { PreviewItem } from '../../types/schedules';

export type PreviewTab = 'warnings' | 'shifts';

export interface PreviewList {
  items: PreviewItem[];
  warningCount: number;
  tab: PreviewTab;
  setTab(tab: PreviewTab): void;
  filter: ChangeFilter;
  setFilter(filter: ChangeFilter): void;
  searchText: string;
  setSearchText(text: string): void;
  showTraineeShifts(traineeName: string): void;
}

export function usePreviewList(preview: SchedulePreview): PreviewList {
  const [selectedTab, setTab] = useState<PreviewTab>('warnings');
  const [selectedFilter, setFilter] = useState<ChangeFilter>('all');
  const [searchText, setSearchText] = useState('');

  // A correction can empty the selected tab or filter.
  const warningItems = useMemo(() => listWarningItems(preview), [preview]);
  const tab = warningItems.length > 0 ? selectedTab : 'shifts';
  const filter =
    selectedFilter !== 'all' && preview.counts[selectedFilter] > 0
      ? selectedFilter
      : 'all';
  const shiftItems = useMemo(
    () => listShiftItems(preview, filter, searchText),
    [preview, filter, searchText],
  );

  const showTraineeShifts = useCallback((traineeName: string) => {
    setTab('shifts');
    setFilter('all');
    setSearchText(traineeName);
  }, []);

  return {
    items: tab === 'warnings' ? warningItems : shiftItems,
    warningCount: warningItems.length,
    tab,
    setTab,
    filter,
    setFilter,
    searchText,
    setSearchText,
    showTraineeShifts,
  };
}
