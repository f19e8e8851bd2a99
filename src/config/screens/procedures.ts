import type { ScreenDefinition } from '../../types/screenDefinition';

export const PROCEDURE_SCREENS: ScreenDefinition[] = [];

export const CONFIRMATION_SCREENS: ScreenDefinition[] = [];

export const TARGET_SCREENS: ScreenDefinition[] = [];
