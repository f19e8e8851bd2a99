import type { DateRange, ReportKind, TraineeConcern } from '@wardtally/domain';
import type { IconName, SelectOption } from './display';

export type TraineeFilter =
  TraineeConcern | 'all' | 'attention' | 'unapproved' | 'gme' | 'ume';

/** Identifies one trainee's review. The screens that receive it share one query. */
export interface ReviewParams {
  traineeId: string;
  range: DateRange;
}

export type ReportsRoutes = {
  Trainees: { filter: TraineeFilter } | undefined;
  TraineeDetail: { traineeId: string };
  TraineeViolations: ReviewParams;
  TraineePrivileges: ReviewParams;
  TraineeSupervision: ReviewParams & { procedureId: string };
  TraineeEvaluations: ReviewParams;
  TraineeLevels: ReviewParams;
  TraineeAttendance: ReviewParams;
  TraineeHourHistory: ReviewParams;
  Reports: undefined;
  OwnExports: undefined;
};

export interface ReviewSectionLink {
  name: keyof ReportsRoutes;
  icon: IconName;
  title: string;
  summary: string;
  isProblem?: boolean;
}

export const TRAINEE_FILTER_OPTIONS: SelectOption<TraineeFilter>[] = [
  { value: 'all', label: 'All trainees' },
  { value: 'attention', label: 'Needs attention' },
  { value: 'over_80', label: 'Over 80 hours' },
  { value: 'behind', label: 'Behind on hours' },
  { value: 'violations', label: 'With violations' },
  { value: 'cautions', label: 'With cautions' },
  { value: 'unapproved', label: 'With unapproved shifts' },
  { value: 'overdue_evaluations', label: 'With overdue evaluations' },
  { value: 'gme', label: 'Residents and fellows' },
  { value: 'ume', label: 'Medical students' },
];

export const REPORT_KIND_DISPLAY: Record<
  ReportKind,
  { label: string; description: string }
> = {
  hours: {
    label: 'Hours',
    description: 'Every shift, with its times, location and status.',
  },
  violations: {
    label: 'Violations',
    description: 'Violations with their explanations, and cautions.',
  },
  'procedure-counts': {
    label: 'Procedure counts',
    description: 'Confirmed procedures against their targets.',
  },
  'procedure-logs': {
    label: 'Procedure logs',
    description: 'Every log, with what you entered and its status.',
  },
  evaluations: {
    label: 'Evaluations',
    description: 'The answers in completed evaluations of trainees.',
  },
  observations: {
    label: 'Observations',
    description: 'Every rating, with its level and comment.',
  },
  attendance: {
    label: 'Attendance',
    description: 'Each trainee at each conference.',
  },
  'review-packet': {
    label: 'Review packet',
    description: 'One PDF with charts, ready for a review.',
  },
};

export const HOUR_HISTORY_DISPLAY: Record<
  string,
  { label: string; icon: IconName } | undefined
> = {
  'hour_entry.create': { label: 'Added', icon: 'plus' },
  'hour_entry.update': { label: 'Edited', icon: 'pencil-outline' },
  'hour_entry.delete': { label: 'Deleted', icon: 'delete-outline' },
  'hour_entry.approve': { label: 'Approved', icon: 'check' },
  'hour_entry.did-not-work': { label: 'Marked “Did not work”', icon: 'close' },
  'hour_entry.undo-did-not-work': {
    label: 'Undid “Did not work”',
    icon: 'undo',
  },
  'hour_entry.schedule': { label: 'Scheduled', icon: 'calendar-plus' },
  'hour_entry.reschedule': { label: 'Rescheduled', icon: 'calendar-edit' },
  'hour_entry.withdraw': { label: 'Withdrawn', icon: 'calendar-remove' },
};
