import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import SideMenu from '../../components/SideMenu';
import { MenuShownContext, OpenMenuContext } from '../../hooks/useMenuContext';
import { useSideMenu } from '../../hooks/useSideMenu';
import type { RouteParams } from '../../types/navigation';

interface SideMenuHostProps extends PropsWithChildren {
  navigation: NavigationContainerRefWithCurrent<RouteParams>;
}

/** A separate component, so that opening the menu does not re-render the navigator. */
export default function SideMenuHost({
  navigation,
  children,
}: SideMenuHostProps): ReactElement {
  const { openMenu, isMenuShown, menuProps } = useSideMenu(navigation);
  return (
    <OpenMenuContext value={openMenu}>
      <MenuShownContext value={isMenuShown}>{children}</MenuShownContext>
      <SideMenu {...menuProps} />
    </OpenMenuContext>
  );
}
