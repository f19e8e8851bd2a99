import type { ScreenDefinition } from '../../types/screenDefinition';

export const REPORT_SCREENS: ScreenDefinition[] = [];
