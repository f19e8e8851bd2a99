import type { ScreenDefinition } from '../../types/screenDefinition';

export const OBSERVATION_SCREENS: ScreenDefinition[] = [];
