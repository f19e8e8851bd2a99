import type {
  HourEntry,
  HourStatus,
  HourType,
  Violation,
  ViolationKey,
} from '@wardtally/domain';
import type { StatusDisplay } from './display';
import type { SyncState } from './sync';

export type HoursRoutes = {
  Hours: undefined;
  HourEntry: { entryId: string } | { date: string };
  Violations: undefined;
  ViolationDetail: ViolationKey;
  ViolationExplanation: ViolationKey;
  Outlook: undefined;
  Leave: undefined;
};

/** An entry as the trainee last left it, including changes not yet synced. */
export interface HourRow {
  entry: HourEntry;
  syncState?: SyncState;
}

export interface HourDay {
  date: string;
  rows: HourRow[];
  hasViolation: boolean;
  isLeave: boolean;
  /** The violations that would end on this day if the schedule were worked. */
  upcomingViolations: Violation[];
}

export const HOUR_STATUS_DISPLAY: Record<HourStatus, StatusDisplay> = {
  scheduled: { label: 'Scheduled', tone: 'planned' },
  pending: { label: 'Pending', tone: 'pending' },
  approved: { label: 'Approved', tone: 'done' },
  did_not_work: { label: 'Did not work', tone: 'neutral' },
};

export const HOUR_TYPE_LABELS: Record<HourType, string> = {
  clinical: 'Clinical',
  moonlighting: 'Moonlighting',
  at_home_call: 'At-home call',
};
