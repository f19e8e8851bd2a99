import { CommonActions } from '@react-navigation/native';
import type { Evaluation } from '@wardtally/domain';
import { useCallback } from 'react';
import { getEvaluationRoute } from '../../services/evaluations/overlayEvaluations';
import { useAppNavigation } from '../useAppNavigation';
import { useSession } from '../useSession';

/** The returned function is stable, so that memoized rows do not re-render. */
export function useOpenEvaluation(): (evaluation: Evaluation) => void {
  const navigation = useAppNavigation();
  const { outbox } = useSession();
  return useCallback(
    evaluation => {
      const { items } = outbox.state.getState();
      const { name, params } = getEvaluationRoute(evaluation, items);
      navigation.dispatch(CommonActions.navigate(name, params));
    },
    [navigation, outbox],
  );
}
