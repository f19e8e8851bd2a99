import type { Role } from '@wardtally/domain';
import type { ComponentType } from 'react';
import type { IconName } from './display';
import type { ScreenName } from './navigation';

export type MenuGroup = 'home' | 'work' | 'program' | 'setup' | 'account';

export interface ScreenLink {
  label: string;
  icon: IconName;
  group: MenuGroup;
  /** If set, Home also shows the screen as a tile. */
  tileColor?: string;
}

export interface ScreenDefinition {
  name: ScreenName;
  roles: readonly Role[];
  /** Lazy, so that start-up evaluates only the first screen's modules. */
  getComponent(): ComponentType;
  /** If set, the side menu lists the screen; it must need no route params. */
  link?: ScreenLink;
}

export interface NamedLink extends ScreenLink {
  name: ScreenName;
}

/** The badge of each screen's tile. */
export type PendingCounts = Partial<Record<ScreenName, number>>;

export interface MenuSection {
  title?: string;
  links: NamedLink[];
}
