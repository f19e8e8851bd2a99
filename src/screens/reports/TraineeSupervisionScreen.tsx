import type { ReactElement } from 'react';
import MessageBody from '../../components/MessageBody';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useTraineeReview } from '../../hooks/reports/useTraineeReview';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import SupervisionForm from './SupervisionForm';

export default function TraineeSupervisionScreen(): ReactElement {
  const navigation = useAppNavigation();
  const params = useRouteParams<'TraineeSupervision'>();
  const { data: review, ...loadState } = useTraineeReview(params);
  const privilege = review?.privileges.find(
    ({ procedureId }) => procedureId === params.procedureId,
  );
  return (
    <Screen title="Supervision level">
      {!review && <LoadFallback loadState={loadState} />}
      {review && privilege && (
        <SupervisionForm review={review} privilege={privilege} />
      )}
      {review && !privilege && (
        <MessageBody
          icon="shield-outline"
          title="This procedure was retired"
          message="Its supervision level can no longer be set."
          action={{ label: 'Choose another', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
