import type { ScreenDefinition } from '../../types/screenDefinition';

export const EVALUATION_SCREENS: ScreenDefinition[] = [];
