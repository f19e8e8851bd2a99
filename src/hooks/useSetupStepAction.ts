import type { SetupStep } from '@wardtally/domain';
import type { LabeledAction } from '../types/display';
import { SETUP_STEP_DISPLAYS } from '../types/setup';
import { useOpenRoute } from './useAppNavigation';

/** Opens the screen on which the coordinator completes `step`. */
export function useSetupStepAction(step: SetupStep): LabeledAction {
  const openRoute = useOpenRoute();
  const { title, route } = SETUP_STEP_DISPLAYS[step];
  return { label: title, onPress: () => openRoute(route) };
}
