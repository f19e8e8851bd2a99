import type {
  EnrolmentOutcome,
  Person,
  Role,
  SetupStep,
  WaitingItemKind,
} from '@wardtally/domain';
import type { IconName, StatusDisplay } from './display';
import type { RouteTarget } from './navigation';

/** Without an id, the editor adds an entry. */
type CatalogEditorParams = { id?: string };

export type SetupRoutes = {
  People: undefined;
  AddPeople: { role?: Role };
  MemberEditor: { id: string };
  WaitingWork: { assignee: Person };
  Departments: undefined;
  DepartmentEditor: CatalogEditorParams;
  Locations: undefined;
  LocationEditor: CatalogEditorParams;
  ProcedureList: undefined;
  ProcedureEditor: CatalogEditorParams;
};

export type CatalogEditorName =
  'DepartmentEditor' | 'LocationEditor' | 'ProcedureEditor';

export const ROLE_DETAILS: Record<
  Role,
  { icon: IconName; description: string }
> = {
  gme: {
    icon: 'stethoscope',
    description: 'Logs hours and procedures, and is evaluated and observed.',
  },
  ume: {
    icon: 'school-outline',
    description: 'Uses evaluations and scans conference codes.',
  },
  faculty: {
    icon: 'doctor',
    description: 'Confirms procedures, and evaluates and observes trainees.',
  },
  coordinator: {
    icon: 'account-cog-outline',
    description:
      'Manages the program and reads every trainee’s hours and evaluations.',
  },
};

export const ENROLMENT_OUTCOME_DISPLAYS: Record<
  EnrolmentOutcome,
  StatusDisplay & { advice?: string }
> = {
  added: { label: 'Added', tone: 'done' },
  reactivated: { label: 'Reactivated', tone: 'done' },
  already_member: {
    label: 'Already a member',
    tone: 'neutral',
    advice: 'Their role and home department were not changed.',
  },
  in_another_program: {
    label: 'In another program',
    tone: 'problem',
    advice: 'That program’s coordinator must deactivate them first.',
  },
  not_in_directory: {
    label: 'No account',
    tone: 'problem',
    advice: 'The institution system does not know this address.',
  },
  invalid_email: {
    label: 'Not an address',
    tone: 'problem',
    advice: 'Use a full address, such as name@hospital.org.',
  },
};

export const WAITING_ITEM_LABELS: Record<WaitingItemKind, string> = {
  procedure_log: 'Procedure log',
  evaluation: 'Evaluation',
  observation: 'Observation request',
};

interface SetupStepDisplay {
  title: string;
  subtitle: string;
  icon: IconName;
  route: RouteTarget;
}

export const SETUP_STEP_DISPLAYS: Record<SetupStep, SetupStepDisplay> = {
  locations: {
    title: 'Add locations',
    subtitle: 'Needed to log hours',
    icon: 'map-marker-outline',
    route: { name: 'Locations', params: undefined },
  },
  trainees: {
    title: 'Add trainees',
    subtitle: 'Paste their email addresses',
    icon: ROLE_DETAILS.gme.icon,
    route: { name: 'AddPeople', params: { role: 'gme' } },
  },
  faculty: {
    title: 'Add faculty',
    subtitle: 'They confirm and evaluate',
    icon: ROLE_DETAILS.faculty.icon,
    route: { name: 'AddPeople', params: { role: 'faculty' } },
  },
  procedures: {
    title: 'Add procedures',
    subtitle: 'And where they are done',
    icon: 'needle',
    route: { name: 'ProcedureList', params: undefined },
  },
  targets: {
    title: 'Set targets',
    subtitle: 'The count that earns a privilege',
    icon: 'target',
    route: { name: 'Targets', params: undefined },
  },
  forms: {
    title: 'Add evaluation forms',
    subtitle: 'Starter forms are included',
    icon: 'clipboard-edit-outline',
    route: { name: 'EvaluationForms', params: undefined },
  },
  epas: {
    title: 'Add observed activities',
    subtitle: 'A starter set is included',
    icon: 'eye-settings-outline',
    route: { name: 'Epas', params: undefined },
  },
};
