import { createContext, useContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const OpenMenuContext = createContext<(() => void) | null>(null);
export const MenuShownContext = createContext(false);

export function useOpenMenu(): () => void {
  return useRequiredContext(OpenMenuContext, 'OpenMenuContext');
}

/** Stays true until the menu has finished closing. */
export function useIsMenuShown(): boolean {
  return useContext(MenuShownContext);
}
