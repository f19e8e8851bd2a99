import {
  isCounted,
  type Catalog,
  type HourEntry,
  type HourFields,
} from '@wardtally/domain';
import { HOUR_TYPE_LABELS } from '../../types/hours';
import { getLocationName, listLocationOptions } from '../catalog';
import { buildEntryTimes, getWallTimes, type WallTimes } from './entryTimes';

const MAX_PRESETS = 4;
const DEFAULT_TIMES: WallTimes = {
  startTime: '07:00',
  endTime: '19:00',
  endDayOffset: 0,
};

export interface ShiftPreset {
  /** Equal for entries with the same wall times, location and type. */
  label: string;
  template: HourFields;
}

export function formatPresetLabel(
  fields: HourFields,
  catalog: Catalog,
): string {
  const { startTime, endTime, endDayOffset } = getWallTimes(fields);
  const daySuffix = endDayOffset > 0 ? ` +${endDayOffset}` : '';
  const typeSuffix =
    fields.type === 'clinical' ? '' : ` (${HOUR_TYPE_LABELS[fields.type]})`;
  const locationName = getLocationName(catalog, fields.locationId);
  return `${startTime}–${endTime}${daySuffix} ${locationName}${typeSuffix}`;
}

/** Lists the most frequent shifts of chronological `entries`; ties go to the newest. */
export function listShiftPresets(
  entries: readonly HourEntry[],
  catalog: Catalog,
): ShiftPreset[] {
  const activeLocationIds = listLocationOptions(catalog).map(
    option => option.value,
  );
  const usageByLabel = new Map<string, ShiftPreset & { count: number }>();
  for (const entry of [...entries].reverse()) {
    if (isCounted(entry) && activeLocationIds.includes(entry.locationId)) {
      const label = formatPresetLabel(entry, catalog);
      const count = (usageByLabel.get(label)?.count ?? 0) + 1;
      usageByLabel.set(label, { label, template: entry, count });
    }
  }
  return [...usageByLabel.values()]
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_PRESETS);
}

export function applyPreset(
  { template }: ShiftPreset,
  date: string,
): HourFields {
  return {
    ...buildEntryTimes(date, getWallTimes(template)),
    locationId: template.locationId,
    type: template.type,
  };
}

/** The location is left empty, so that the defaults are never saved unread. */
export function buildDefaultFields(date: string): HourFields {
  return {
    ...buildEntryTimes(date, DEFAULT_TIMES),
    locationId: '',
    type: 'clinical',
  };
}
