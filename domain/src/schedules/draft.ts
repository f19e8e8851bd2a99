import type { HourEntry, HourFields } from '../hours';
import type { ScheduleProblem } from './previewSchemas';

export interface DraftShift extends HourFields {
  /** Becomes the id of the hour entry if the shift is new. */
  id: string;
  row: number;
  userId: string;
}

/** What a coordinator asks to publish. Its effect is computed on each read. */
export interface ScheduleDraft {
  source: 'file' | 'form';
  shifts: DraftShift[];
  unreadableRows?: ScheduleProblem[];
  /** If set, the only shift of the draft replaces this entry. */
  editedEntry?: Pick<HourEntry, 'id' | 'version' | 'date'>;
  withdrawsOmitted?: boolean;
  hasCorrections?: boolean;
}

export interface PublishedShift {
  entry: HourEntry;
  /** The fields as last published, which the trainee's edits do not change. */
  published: HourFields;
}

/** `entry` is the stored hour entry that `shift` was matched to. */
export type PlannedShift =
  | { change: 'new'; shift: DraftShift; entry?: undefined }
  | { change: 'changed' | 'unchanged'; shift: DraftShift; entry: HourEntry };

export interface ShiftConflict {
  shift: DraftShift;
  message: string;
}
