import { matchesSearch, type ConferenceRosterEntry } from '@wardtally/domain';
import { useState } from 'react';
import type { RosterTab } from '../../types/conferences';
import type { SelectOption } from '../../types/display';

export interface RosterFilter {
  tab: RosterTab;
  tabOptions: SelectOption<RosterTab>[];
  searchText: string;
  visibleEntries: ConferenceRosterEntry[];
  setTab(tab: RosterTab): void;
  setSearchText(text: string): void;
}

export function useRosterFilter(
  entries: readonly ConferenceRosterEntry[],
): RosterFilter {
  const [tab, setTab] = useState<RosterTab>('present');
  const [searchText, setSearchText] = useState('');
  const matches = entries.filter(entry =>
    matchesSearch(entry.fullName, searchText),
  );
  const present = matches.filter(entry => entry.attendance);
  const absent = matches.filter(entry => !entry.attendance);

  return {
    tab,
    tabOptions: [
      { value: 'present', label: `Present (${present.length})` },
      { value: 'absent', label: `Absent (${absent.length})` },
    ],
    searchText,
    visibleEntries: tab === 'present' ? present : absent,
    setTab,
    setSearchText,
  };
}
