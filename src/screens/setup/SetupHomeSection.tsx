import { isSetupStepOptional } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import SetupStepsCard from '../../components/setup/SetupStepsCard';
import {
  useSetupStatus,
  useSkipOptionalSteps,
} from '../../hooks/setup/useSetupStatus';
import { useOpenRoute } from '../../hooks/useAppNavigation';
import WaitingWorkLinks from './WaitingWorkLinks';

export default function SetupHomeSection(): ReactElement {
  const openRoute = useOpenRoute();
  const { remainingSteps = [], formerAssignees = [] } =
    useSetupStatus().data ?? {};
  const skipSteps = useSkipOptionalSteps();
  return (
    <>
      <WaitingWorkLinks assignees={formerAssignees} />
      {remainingSteps.length > 0 && (
        <SetupStepsCard remainingSteps={remainingSteps} onOpen={openRoute}>
          <ErrorNotice error={skipSteps.error} />
          {remainingSteps.every(isSetupStepOptional) && (
            <Button
              label="Skip the rest"
              variant="text"
              isCompact
              isLoading={skipSteps.isPending}
              onPress={skipSteps.run}
            />
          )}
        </SetupStepsCard>
      )}
    </>
  );
}
