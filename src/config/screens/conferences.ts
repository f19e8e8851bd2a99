import { TRAINEE_ROLES } from '@wardtally/domain';
import type { ScreenDefinition } from '../../types/screenDefinition';
import { tileColors } from '../theme';

export const CONFERENCE_SCREENS: ScreenDefinition[] = [
  {
    name: 'Scan',
    roles: TRAINEE_ROLES,
    getComponent: () => require('../../screens/scan/ScanScreen').default,
    link: {
      label: 'Scan',
      icon: 'qrcode-scan',
      group: 'work',
      tileColor: tileColors.teal,
    },
  },
  {
    name: 'AttendanceHistory',
    roles: TRAINEE_ROLES,
    getComponent: () =>
      require('../../screens/scan/AttendanceHistoryScreen').default,
    link: { label: 'Attendance history', icon: 'history', group: 'work' },
  },
  {
    name: 'Conferences',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/conferences/ConferencesScreen').default,
    link: {
      label: 'Conferences',
      icon: 'presentation',
      group: 'program',
      tileColor: tileColors.indigo,
    },
  },
  {
    name: 'ConferenceDetail',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/conferences/ConferenceDetailScreen').default,
  },
  {
    name: 'ConferenceCode',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/conferences/ConferenceCodeScreen').default,
  },
  {
    name: 'NewConference',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/conferences/NewConferenceScreen').default,
  },
  {
    name: 'EditConference',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/conferences/EditConferenceScreen').default,
  },
];
