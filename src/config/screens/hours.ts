import type { ScreenDefinition } from '../../types/screenDefinition';
import { tileColors } from '../theme';

export const HOURS_SCREENS: ScreenDefinition[] = [
  {
    name: 'Hours',
    roles: ['gme'],
    getComponent: () => require('../../screens/hours/HoursScreen').default,
    link: {
      label: 'Hours',
      icon: 'clock-outline',
      group: 'work',
      tileColor: tileColors.indigo,
    },
  },
  {
    name: 'HourEntry',
    roles: ['gme'],
    getComponent: () => require('../../screens/hours/HourEntryScreen').default,
  },
  {
    name: 'Violations',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/violations/ViolationsScreen').default,
    link: { label: 'Violations', icon: 'alert-outline', group: 'work' },
  },
  {
    name: 'ViolationDetail',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/violations/ViolationDetailScreen').default,
  },
  {
    name: 'ViolationExplanation',
    roles: ['gme'],
    getComponent: () =>
      require('../../screens/violations/ExplanationScreen').default,
  },
  {
    name: 'Outlook',
    roles: ['gme'],
    getComponent: () => require('../../screens/hours/OutlookScreen').default,
    link: { label: 'Looking ahead', icon: 'chart-bar', group: 'work' },
  },
  {
    name: 'Leave',
    roles: ['gme'],
    getComponent: () => require('../../screens/hours/LeaveScreen').default,
  },
];
