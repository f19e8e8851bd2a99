import { SHIFT_CHANGES, type SchedulePreview } from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { PreviewList } from '../../hooks/schedules/usePreviewList';
import { SHIFT_CHANGE_DISPLAY } from '../../types/schedules';
import ChipGroup from '../ChipGroup';
import SearchField from '../SearchField';
import Tabs from '../Tabs';

const MIN_SHIFTS_FOR_SEARCH = 6;

interface PreviewFiltersProps {
  preview: SchedulePreview;
  list: PreviewList;
}

export default function PreviewFilters({
  preview: { shifts, counts },
  list,
}: PreviewFiltersProps): ReactElement {
  const isShiftsTab = list.tab === 'shifts';
  const isSearchable =
    shifts.length >= MIN_SHIFTS_FOR_SEARCH || list.searchText !== '';
  const changeOptions = SHIFT_CHANGES.filter(change => counts[change] > 0).map(
    value => ({
      value,
      label: SHIFT_CHANGE_DISPLAY[value].label,
    }),
  );

  return (
    <>
      {list.warningCount > 0 && (
        <Tabs
          options={[
            { value: 'warnings', label: `To check (${list.warningCount})` },
            { value: 'shifts', label: `Shifts (${shifts.length})` },
          ]}
          value={list.tab}
          onChange={list.setTab}
        />
      )}
      {isShiftsTab && isSearchable && (
        <SearchField
          label="Search trainees"
          value={list.searchText}
          onChange={list.setSearchText}
        />
      )}
      {isShiftsTab && changeOptions.length > 1 && (
        <ChipGroup
          label="Show"
          options={[{ value: 'all', label: 'All' }, ...changeOptions]}
          value={list.filter}
          onChange={list.setFilter}
        />
      )}
    </>
  );
}
