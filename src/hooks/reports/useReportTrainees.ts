import type { ReportTrainee } from '@wardtally/domain';
import { REPORT_TRAINEES_QUERY_KEY } from '../../services/reports/reportQueries';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useSession } from '../useSession';

/** The program's current and former trainees, by name. */
export function useReportTrainees(): ApiQuery<ReportTrainee[]> {
  const { api } = useSession();
  return useApiQuery({
    queryKey: REPORT_TRAINEES_QUERY_KEY,
    queryFn: async () => (await api.reports.listTrainees()).items,
  });
}
