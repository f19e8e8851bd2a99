import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { Role } from '@wardtally/domain';
import { useCallback, useState } from 'react';
import type { SideMenuProps } from '../components/SideMenu';
import { listLinks } from '../config/screens';
import type { RouteParams, ScreenName } from '../types/navigation';
import type { MenuGroup, MenuSection } from '../types/screenDefinition';
import { useSession } from './useSession';

interface SideMenuState {
  openMenu(): void;
  isMenuShown: boolean;
  menuProps: SideMenuProps;
}

const MENU_GROUPS: { group: MenuGroup; title?: string }[] = [
  { group: 'home' },
  { group: 'work', title: 'My work' },
  { group: 'program', title: 'Program' },
  { group: 'setup', title: 'Set-up' },
  { group: 'account', title: 'Account' },
];

function listMenuSections(role: Role): MenuSection[] {
  const links = listLinks(role);
  return MENU_GROUPS.map(({ group, title }) => ({
    title,
    links: links.filter(link => link.group === group),
  })).filter(section => section.links.length > 0);
}

export function useSideMenu(
  navigation: NavigationContainerRefWithCurrent<RouteParams>,
): SideMenuState {
  const { user } = useSession();
  const [phase, setPhase] = useState<'open' | 'closing' | 'hidden'>('hidden');
  const openMenu = useCallback(() => setPhase('open'), []);
  const closeMenu = (): void => setPhase('closing');
  const currentScreen = navigation.isReady()
    ? navigation.getCurrentRoute()?.name
    : undefined;

  /** Puts the screen directly above Home, so that Back never retraces the menu. */
  function openScreen(name: ScreenName): void {
    closeMenu();
    if (name !== currentScreen) {
      const home = {
        name: 'Home',
        key: navigation.getRootState()?.routes[0].key,
      };
      const routes = name === 'Home' ? [home] : [home, { name }];
      navigation.reset({ index: routes.length - 1, routes });
    }
  }

  return {
    openMenu,
    isMenuShown: phase !== 'hidden',
    menuProps: {
      isVisible: phase === 'open',
      subtitle: `${user.fullName} · ${user.programName}`,
      sections: listMenuSections(user.role),
      currentScreen,
      onSelect: openScreen,
      onClose: closeMenu,
      onHidden: () =>
        setPhase(current => (current === 'open' ? current : 'hidden')),
    },
  };
}
