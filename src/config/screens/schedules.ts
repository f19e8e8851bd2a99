import type { ScreenDefinition } from '../../types/screenDefinition';
import { tileColors } from '../theme';

export const SCHEDULE_SCREENS: ScreenDefinition[] = [
  {
    name: 'Schedules',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/schedules/SchedulesScreen').default,
    link: {
      label: 'Schedules',
      icon: 'calendar-month-outline',
      group: 'program',
      tileColor: tileColors.blue,
    },
  },
  {
    name: 'TraineeSchedule',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/schedules/TraineeScheduleScreen').default,
  },
  {
    name: 'AddShifts',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/schedules/AddShiftsScreen').default,
  },
  {
    name: 'EditShift',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/schedules/EditShiftScreen').default,
  },
  {
    name: 'ScheduleImport',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/schedules/ScheduleImportScreen').default,
  },
  {
    name: 'SchedulePreview',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/schedules/SchedulePreviewScreen').default,
  },
  {
    name: 'ScheduleCorrection',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/schedules/ScheduleCorrectionScreen').default,
  },
];
