import { SETUP_STEPS, type SetupStep } from '@wardtally/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { colors } from '../../config/theme';
import type { RouteTarget } from '../../types/navigation';
import { SETUP_STEP_DISPLAYS } from '../../types/setup';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import Touchable from '../Touchable';

interface SetupStepsCardProps extends PropsWithChildren {
  remainingSteps: readonly SetupStep[];
  onOpen(route: RouteTarget): void;
}

export default function SetupStepsCard({
  remainingSteps,
  onOpen,
  children,
}: SetupStepsCardProps): ReactElement {
  const doneCount = SETUP_STEPS.length - remainingSteps.length;
  return (
    <Card>
      <Row isSpread isWrapping>
        <AppText variant="label" role="heading">
          Still to set up
        </AppText>
        <AppText variant="caption">{`${doneCount} of ${SETUP_STEPS.length} done`}</AppText>
      </Row>
      <ProgressBar label="Set-up" progress={doneCount / SETUP_STEPS.length} />
      {remainingSteps.map(step => {
        const { route, ...rowProps } = SETUP_STEP_DISPLAYS[step];
        return (
          <Touchable key={step} onPress={() => onOpen(route)}>
            <ListRow {...rowProps}>
              <Icon name="chevron-right" color={colors.muted} />
            </ListRow>
          </Touchable>
        );
      })}
      {children}
    </Card>
  );
}
