import type { FileFormat } from '@wardtally/domain';
import { useState } from 'react';
import type { ReportsApi } from '../../services/api/reportsApi';
import type { DownloadedFile } from '../../services/device/fileServices';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

type FetchFile = (reports: ReportsApi) => Promise<DownloadedFile>;

export interface ReportDownload extends AsyncAction<[FileFormat, FetchFile]> {
  /** The format of the download in progress. */
  pendingFormat: FileFormat | undefined;
}

/** Downloads a report and opens it in the system's viewer. */
export function useReportDownload(): ReportDownload {
  const { api } = useSession();
  const { saveAndOpenFile } = useServices();
  const [lastFormat, setLastFormat] = useState<FileFormat>();
  const download = useAsyncAction(
    async (format: FileFormat, fetchFile: FetchFile) => {
      setLastFormat(format);
      await saveAndOpenFile(await fetchFile(api.reports));
    },
  );
  return {
    ...download,
    pendingFormat: download.isPending ? lastFormat : undefined,
  };
}
