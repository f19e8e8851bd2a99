import type { ReportsApi } from '../../services/api/reportsApi';
import type { DownloadedFile } from '../../services/device/fileServices';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSystemSheet, type SystemSheet } from '../useSystemSheet';

type FetchFile = (reports: ReportsApi) => Promise<DownloadedFile>;

/** Downloads a report and opens it in the system's viewer. */
export function useReportDownload(): SystemSheet<[FetchFile]> {
  const { api } = useSession();
  const { saveAndOpenFile } = useServices();
  return useSystemSheet({
    fetchContent: (fetchFile: FetchFile) => fetchFile(api.reports),
    presentContent: saveAndOpenFile,
  });
}
