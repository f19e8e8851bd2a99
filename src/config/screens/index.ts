// The table of screens. It drives the navigator, the Home tiles and the side
// menu, so a screen is reachable only by the roles listed for it.
import type { Role } from '@wardtally/domain';
import type { NamedLink, ScreenDefinition } from '../../types/screenDefinition';
import { ACCOUNT_SCREENS } from './account';
import { HOME_SCREEN } from './home';
import { HOURS_SCREENS } from './hours';
import {
  PROCEDURE_SCREENS,
  CONFIRMATION_SCREENS,
  TARGET_SCREENS,
} from './procedures';
import { EVALUATION_SCREENS } from './evaluations';
import { OBSERVATION_SCREENS } from './observations';
import { CONFERENCE_SCREENS } from './conferences';
import { SCHEDULE_SCREENS } from './schedules';
import { SETUP_SCREENS } from './setup';
import { REPORT_SCREENS } from './reports';

/** In the order of the tiles and menu rows. */
const SCREENS: ScreenDefinition[] = [
  HOME_SCREEN,
  ...SETUP_SCREENS,
  ...HOURS_SCREENS,
  ...PROCEDURE_SCREENS,
  ...EVALUATION_SCREENS,
  ...CONFIRMATION_SCREENS,
  ...OBSERVATION_SCREENS,
  ...CONFERENCE_SCREENS,
  ...TARGET_SCREENS,
  ...SCHEDULE_SCREENS,
  ...REPORT_SCREENS,
  ...ACCOUNT_SCREENS,
];

export function listScreens(role: Role): ScreenDefinition[] {
  return SCREENS.filter(screen => screen.roles.includes(role));
}

export function listLinks(role: Role): NamedLink[] {
  return listScreens(role).flatMap(({ name, link }) =>
    link ? [{ name, ...link }] : [],
  );
}
