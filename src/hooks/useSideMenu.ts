import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { Role } from '@wardtally/domain';
import { createContext } from 'react';
import type { SideMenuProps } from '../components/SideMenu';
import { listLinks } from '../config/screens';
import type { RouteParams, ScreenName } from '../types/navigation';
import type { MenuGroup, MenuSection } from '../types/screenDefinition';
import { useDisclosure } from './useDisclosure';
import { useRequiredContext } from './useRequiredContext';
import { useSession } from './useSession';

export const OpenMenuContext = createContext<(() => void) | null>(null);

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

export function useOpenMenu(): () => void {
  return useRequiredContext(OpenMenuContext, 'OpenMenuContext');
}

export function useSideMenu(
  navigation: NavigationContainerRefWithCurrent<RouteParams>,
): { openMenu(): void; menuProps: SideMenuProps } {
  const { user } = useSession();
  const menu = useDisclosure();
  const currentScreen = navigation.isReady()
    ? navigation.getCurrentRoute()?.name
    : undefined;

  /** Puts the screen directly above Home, so that Back never retraces the menu. */
  function openScreen(name: ScreenName): void {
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
    openMenu: menu.open,
    menuProps: {
      isVisible: menu.isOpen,
      subtitle: `${user.fullName} · ${user.programName}`,
      sections: listMenuSections(user.role),
      currentScreen,
      onSelect: openScreen,
      onClose: menu.close,
    },
  };
}
