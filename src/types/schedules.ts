import type {
  AssignedShift,
  Person,
  PreviewShift,
  ScheduleProblem,
  ScheduleShift,
  ScheduleViolation,
  ShiftChange,
} from '@wardtally/domain';
import type { StatusDisplay } from './display';

export type SchedulesRoutes = {
  Schedules: { date: string } | undefined;
  TraineeSchedule: { trainee: Person; date: string };
  AddShifts: { date: string; userId?: string };
  EditShift: { shift: ScheduleShift };
  ScheduleImport: undefined;
  SchedulePreview: { previewId: string; fileName?: string };
  ScheduleCorrection: { previewId: string; row: number; shift: AssignedShift };
};

export interface ScheduleDay {
  date: string;
  shiftCount: number;
}

export interface TraineeWeek {
  trainee: Person;
  shiftCount: number;
  hours: number;
}

export type PreviewItem = { key: string } & (
  | { kind: 'violation'; violation: ScheduleViolation; shifts: PreviewShift[] }
  | { kind: 'problem'; problem: ScheduleProblem }
  | { kind: 'shift'; shift: PreviewShift }
);

export const SHIFT_CHANGE_DISPLAY: Record<ShiftChange, StatusDisplay> = {
  new: { label: 'New', tone: 'done' },
  changed: { label: 'Changed', tone: 'pending' },
  withdrawn: { label: 'Withdrawn', tone: 'problem' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
};

/** The index is the ISO weekday minus 1. */
export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
