import { ROLES } from '@wardtally/domain';
import type { ScreenDefinition } from '../../types/screenDefinition';

export const HOME_SCREEN: ScreenDefinition = {
  name: 'Home',
  roles: ROLES,
  getComponent: () => require('../../screens/home/HomeScreen').default,
  link: { label: 'Home', icon: 'home-outline', group: 'home' },
};
