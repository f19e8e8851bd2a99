import type { QueryClient, QueryKey } from '@tanstack/react-query';
import {
  applyEvaluationView,
  type Evaluation,
  type EvaluationView,
  type Page,
  type PageQuery,
} from '@wardtally/domain';
import type { Api } from '../api';
import {
  buildPagedQuery,
  fetchAllPages,
  updatePages,
  type PagedData,
  type PagedQueryOptions,
} from '../cache/pagedQuery';

export const EVALUATIONS_QUERY_KEY = ['evaluations'];

function getListQueryKey(view: EvaluationView, subjectId?: string): QueryKey {
  return [...EVALUATIONS_QUERY_KEY, 'list', view, subjectId ?? null];
}

export function buildEvaluationListQuery(
  api: Api,
  view: EvaluationView,
  subjectId?: string,
): PagedQueryOptions<Evaluation> {
  const fetchPage = ({ cursor }: PageQuery): Promise<Page<Evaluation>> =>
    api.evaluations.listEvaluations({ view, subjectId, cursor });
  // The to-do list is loaded whole, so that each of its forms opens offline.
  const fetchWholeList = async (): Promise<Page<Evaluation>> => ({
    items: await fetchAllPages(fetchPage),
    nextCursor: null,
  });
  return buildPagedQuery(
    getListQueryKey(view, subjectId),
    view === 'todo' ? fetchWholeList : fetchPage,
  );
}

/** Replaces or adds `changes` by id, then applies the view's filter and order. */
export function mergeEvaluations(
  evaluations: readonly Evaluation[],
  changes: readonly Evaluation[],
  view: EvaluationView,
  userId: string,
): Evaluation[] {
  const evaluationsById = new Map(
    [...evaluations, ...changes].map(evaluation => [evaluation.id, evaluation]),
  );
  return applyEvaluationView([...evaluationsById.values()], view, userId);
}

function updateCachedPages(
  queryClient: QueryClient,
  updateItems: (
    items: Evaluation[],
    view: EvaluationView,
    pageIndex: number,
  ) => Evaluation[],
): void {
  for (const view of ['todo', 'by_me', 'requested'] as const) {
    queryClient.setQueryData<PagedData<Evaluation>>(
      getListQueryKey(view),
      data =>
        updatePages(data, (items, pageIndex) =>
          updateItems(items, view, pageIndex),
        ),
    );
  }
}

/** Adds `evaluation` to the cached views that it matches, and removes it from the others. */
export function upsertCachedEvaluation(
  queryClient: QueryClient,
  evaluation: Evaluation,
  userId: string,
): void {
  updateCachedPages(queryClient, (items, view, pageIndex) =>
    pageIndex === 0
      ? mergeEvaluations(items, [evaluation], view, userId)
      : items.filter(({ id }) => id !== evaluation.id),
  );
}

export function removeCachedEvaluation(
  queryClient: QueryClient,
  evaluation: Evaluation,
): void {
  updateCachedPages(queryClient, items =>
    items.filter(({ id }) => id !== evaluation.id),
  );
}
