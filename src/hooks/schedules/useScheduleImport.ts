import {
  AMBIGUOUS_DATE_ORDER,
  ApiError,
  createScheduleFileSizeError,
  MAX_SCHEDULE_FILE_BYTES,
  SCHEDULE_FILE_FORMATS,
  type DateOrder,
  type ScheduleFileFormat,
} from '@wardtally/domain';
import { useState } from 'react';
import type { PickedFile } from '../../services/device/fileServices';
import { showErrorToast } from '../../services/toast';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSystemSheet, type SystemSheet } from '../useSystemSheet';
import { useOpenPreview } from './useOpenPreview';

interface ScheduleImport {
  chooseFile(): void;
  /** Uploads the chosen file again; without `dateOrder`, as it was last sent. */
  resendFile(dateOrder?: DateOrder): void;
  isUploading: boolean;
  /** Set while the server asks for the order of day and month. */
  dateOrderQuestion: string | undefined;
  error: Error | null;
  downloadTemplate: SystemSheet<[ScheduleFileFormat]>;
}

interface Upload {
  file: PickedFile;
  dateOrder?: DateOrder;
}

export function useScheduleImport(): ScheduleImport {
  const { api } = useSession();
  const { pickFile, saveAndOpenFile } = useServices();
  const openPreview = useOpenPreview();
  const [lastUpload, setLastUpload] = useState<Upload>();

  const upload = useAsyncAction(async ({ file, dateOrder }: Upload) => {
    setLastUpload({ file, dateOrder });
    if ((file.sizeBytes ?? 0) > MAX_SCHEDULE_FILE_BYTES) {
      throw createScheduleFileSizeError();
    }
    openPreview(await api.schedules.previewFile(file, dateOrder), file.name);
  });

  const choose = useAsyncAction(async () => {
    const file = await pickFile(SCHEDULE_FILE_FORMATS);
    if (file) {
      await upload.run({ file });
    }
  }, showErrorToast);

  const downloadTemplate = useSystemSheet({
    fetchContent: (format: ScheduleFileFormat) =>
      api.schedules.downloadTemplate(format),
    presentContent: saveAndOpenFile,
    onError: showErrorToast,
  });

  const { error } = upload;
  const isQuestion =
    error instanceof ApiError && error.code === AMBIGUOUS_DATE_ORDER;
  return {
    chooseFile: choose.run,
    resendFile(dateOrder = lastUpload?.dateOrder) {
      if (lastUpload) {
        upload.run({ file: lastUpload.file, dateOrder });
      }
    },
    isUploading: upload.isPending,
    dateOrderQuestion: isQuestion ? error.message : undefined,
    error: isQuestion ? null : error,
    downloadTemplate,
  };
}
