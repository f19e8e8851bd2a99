import type { ScreenDefinition } from '../../types/screenDefinition';

export const CONFERENCE_SCREENS: ScreenDefinition[] = [];
