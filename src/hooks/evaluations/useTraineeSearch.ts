import {
  evaluationSubjectSearchSchema,
  matchesSearch,
  MIN_SUBJECT_SEARCH_LENGTH,
  type EvaluationSubjectQuery,
  type Person,
} from '@wardtally/domain';
import { useEvaluationSubjects } from './useEvaluationSubjects';

export interface TraineeSearch {
  trainees: Person[];
  isLoading: boolean;
  error: Error | null;
  reload(): Promise<unknown>;
  hint?: string;
}

/** Lists the cached trainees that match `text`, then the server's other matches. */
export function useTraineeSearch(
  role: EvaluationSubjectQuery['role'],
  text: string,
): TraineeSearch {
  const search = evaluationSubjectSearchSchema.safeParse(text).data;
  const knownTrainees = useEvaluationSubjects({ role }).data ?? [];
  const results = useEvaluationSubjects({ role, search });

  const traineesById = new Map(
    [...knownTrainees, ...(results.data ?? [])].map(trainee => [
      trainee.id,
      trainee,
    ]),
  );
  const trainees = [...traineesById.values()].filter(({ fullName }) =>
    matchesSearch(fullName, text),
  );

  function getHint(): string | undefined {
    if (search === undefined) {
      return `Type ${MIN_SUBJECT_SEARCH_LENGTH} letters of a name to search the whole program.`;
    }
    return results.hasData && trainees.length === 0
      ? 'No trainee that this form is for matches that name.'
      : undefined;
  }

  return {
    trainees,
    isLoading: !results.hasData && !results.error,
    error: results.hasData ? null : results.error,
    reload: results.reload,
    hint: getHint(),
  };
}
