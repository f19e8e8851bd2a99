import type { ScreenDefinition } from '../../types/screenDefinition';

export const SCHEDULE_SCREENS: ScreenDefinition[] = [];
