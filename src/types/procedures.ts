import {
  NO_TARGET_LABEL,
  PRIVILEGE_STATUS_LABELS,
  SUPERVISION_LABELS,
  SUPERVISION_LEVELS,
  type LogFieldType,
  type PrivilegeStatus,
  type ProcedureLogInput,
  type ProcedureLogStatus,
  type Supervision,
} from '@wardtally/domain';
import type { SelectOption, StatusDisplay } from './display';

/** The choices with which the logger opens. */
export type LogPreset = Partial<Omit<ProcedureLogInput, 'fields'>>;

/** The text in each of the program's fields, by key. */
export type LogFieldTexts = ReadonlyMap<string, string>;

/** The logger's input, which may be incomplete. */
export interface LogDraft extends LogPreset {
  performedAt: string;
  fieldTexts: LogFieldTexts;
}

export type ProceduresRoutes = {
  Procedures:
    { status?: ProcedureLogStatus; lastSubmission?: LogPreset } | undefined;
  ProcedureLogger: { preset?: LogPreset };
  ProcedureLog: { logId: string };
  Privileges: undefined;
  PrivilegeLogs: { procedureId: string; departmentId: string };
  ToConfirm: undefined;
  Targets: undefined;
  TargetEditor: { procedureId: string };
  LogFields: undefined;
};

export const LOG_STATUS_DISPLAY: Record<ProcedureLogStatus, StatusDisplay> = {
  pending: { label: 'Pending', tone: 'pending' },
  confirmed: { label: 'Confirmed', tone: 'done' },
  rejected: { label: 'Rejected', tone: 'problem' },
};

export const PRIVILEGE_STATUS_DISPLAY: Record<PrivilegeStatus, StatusDisplay> =
  {
    in_progress: {
      label: PRIVILEGE_STATUS_LABELS.in_progress,
      tone: 'planned',
    },
    achieved: { label: PRIVILEGE_STATUS_LABELS.achieved, tone: 'done' },
  };

export const NO_TARGET_DISPLAY: StatusDisplay = {
  label: NO_TARGET_LABEL,
  tone: 'neutral',
};

export const SUPERVISION_DISPLAY: Record<
  Supervision,
  { label: string; description: string }
> = {
  direct: {
    label: SUPERVISION_LABELS.direct,
    description: 'The supervisor must be in the room.',
  },
  indirect_immediate: {
    label: SUPERVISION_LABELS.indirect_immediate,
    description: 'The supervisor must be on site and able to come at once.',
  },
  indirect_available: {
    label: SUPERVISION_LABELS.indirect_available,
    description: 'The supervisor must be reachable and able to come in.',
  },
  oversight: {
    label: SUPERVISION_LABELS.oversight,
    description: 'The supervisor reviews the case afterwards.',
  },
};

export const SUPERVISION_OPTIONS: SelectOption<Supervision>[] =
  SUPERVISION_LEVELS.map(value => ({ value, ...SUPERVISION_DISPLAY[value] }));

export const LOG_FIELD_TYPE_LABELS: Record<LogFieldType, string> = {
  text: 'Text',
  number: 'Number',
  select: 'Choice',
  date: 'Date',
};
