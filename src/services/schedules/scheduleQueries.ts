import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { SchedulePreview } from '@wardtally/domain';
import { MEMORY_ONLY } from '../cache/queryClient';

export const SCHEDULE_SHIFTS_QUERY_KEY = ['schedule-shifts'];
const PREVIEWS_QUERY_KEY = ['schedule-previews'];

export function getPreviewQueryKey(previewId: string): QueryKey {
  return [...PREVIEWS_QUERY_KEY, previewId];
}

export function cachePreview(
  queryClient: QueryClient,
  preview: SchedulePreview,
): void {
  // setQueryData takes no options, and would otherwise store the preview in SQLite.
  queryClient.setQueryDefaults(PREVIEWS_QUERY_KEY, MEMORY_ONLY);
  queryClient.setQueryData(getPreviewQueryKey(preview.id), preview);
}
