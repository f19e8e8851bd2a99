import { ROLES } from '@wardtally/domain';
import type { ScreenDefinition } from '../../types/screenDefinition';

export const ACCOUNT_SCREENS: ScreenDefinition[] = [
  {
    name: 'Settings',
    roles: ROLES,
    getComponent: () =>
      require('../../screens/settings/SettingsScreen').default,
    link: { label: 'Settings', icon: 'cog-outline', group: 'account' },
  },
];
