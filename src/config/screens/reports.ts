import { TRAINEE_ROLES } from '@wardtally/domain';
import type { ScreenDefinition } from '../../types/screenDefinition';

export const REPORT_SCREENS: ScreenDefinition[] = [
  {
    name: 'Trainees',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/reports/TraineesScreen').default,
    link: {
      label: 'Trainees',
      icon: 'account-school-outline',
      group: 'program',
    },
  },
  {
    name: 'TraineeDetail',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/reports/TraineeDetailScreen').default,
  },
  {
    name: 'TraineeViolations',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/reports/TraineeViolationsScreen').default,
  },
  {
    name: 'TraineePrivileges',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/reports/TraineePrivilegesScreen').default,
  },
  {
    name: 'TraineeSupervision',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/reports/TraineeSupervisionScreen').default,
  },
  {
    name: 'TraineeEvaluations',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/reports/TraineeEvaluationsScreen').default,
  },
  {
    name: 'TraineeLevels',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/reports/TraineeLevelsScreen').default,
  },
  {
    name: 'TraineeAttendance',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/reports/TraineeAttendanceScreen').default,
  },
  {
    name: 'TraineeHourHistory',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/reports/TraineeHourHistoryScreen').default,
  },
  {
    name: 'Reports',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/reports/ReportsScreen').default,
    link: { label: 'Reports', icon: 'file-chart-outline', group: 'program' },
  },
  {
    name: 'OwnExports',
    roles: TRAINEE_ROLES,
    getComponent: () =>
      require('../../screens/reports/OwnExportsScreen').default,
    link: {
      label: 'Export my records',
      icon: 'file-export-outline',
      group: 'work',
    },
  },
];
