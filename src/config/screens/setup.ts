import type { ScreenDefinition } from '../../types/screenDefinition';

export const SETUP_SCREENS: ScreenDefinition[] = [];
