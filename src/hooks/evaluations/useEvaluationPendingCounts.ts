import { isTrainee } from '@wardtally/domain';
import type { PendingCounts } from '../../types/screenDefinition';
import { useSession } from '../useSession';
import { useEvaluationList } from './useEvaluationList';
import { useEvaluationReleases } from './useEvaluationReleases';
import { useEvaluationSubjects } from './useEvaluationSubjects';
import { usePruneDrafts } from './usePruneDrafts';

export function useEvaluationPendingCounts(): PendingCounts {
  const { user } = useSession();
  const enabled = user.role !== 'coordinator';
  const todoList = useEvaluationList('todo', { enabled });
  usePruneDrafts(enabled);

  // Loaded here so that every tab and the request form open without signal.
  useEvaluationList('by_me', { enabled });
  useEvaluationList('requested', { enabled });
  useEvaluationList('about_me', { enabled: isTrainee(user) });
  useEvaluationReleases({ enabled: user.role === 'faculty' });
  useEvaluationSubjects({ role: 'gme' });
  useEvaluationSubjects({ role: 'ume' });

  return { Evaluations: todoList.rows.length };
}
