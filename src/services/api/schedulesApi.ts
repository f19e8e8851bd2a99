import {
  schedulePreviewSchema,
  scheduleShiftPageSchema,
  scheduleShiftSchema,
  shiftCountsSchema,
  type DateOrder,
  type Page,
  type RecordVersion,
  type ScheduleCorrection,
  type ScheduleFileFormat,
  type SchedulePreview,
  type ScheduleShift,
  type ScheduleShiftQuery,
  type ShiftCounts,
  type ShiftFields,
  type ShiftPattern,
} from '@wardtally/domain';
import type { DownloadedFile, PickedFile } from '../device/fileServices';
import {
  TRANSFER_TIMEOUT_MS,
  type HttpClient,
  type RequestOptions,
} from './HttpClient';
import type { WriteMetadata } from './types';

export interface SchedulesApi {
  listShifts(query: ScheduleShiftQuery): Promise<Page<ScheduleShift>>;
  withdrawShift(
    record: RecordVersion,
    metadata: WriteMetadata,
  ): Promise<ScheduleShift>;
  downloadTemplate(format: ScheduleFileFormat): Promise<DownloadedFile>;
  previewFile(
    file: PickedFile,
    dateOrder?: DateOrder,
  ): Promise<SchedulePreview>;
  previewPattern(
    pattern: ShiftPattern,
    metadata: WriteMetadata,
  ): Promise<SchedulePreview>;
  previewEdit(
    record: RecordVersion,
    fields: ShiftFields,
    metadata: WriteMetadata,
  ): Promise<SchedulePreview>;
  getPreview(id: string): Promise<SchedulePreview>;
  correctPreview(
    id: string,
    correction: ScheduleCorrection,
    metadata: WriteMetadata,
  ): Promise<SchedulePreview>;
  publishPreview(
    id: string,
    checksum: string,
    metadata: WriteMetadata,
  ): Promise<ShiftCounts>;
}

export function createSchedulesApi(http: HttpClient): SchedulesApi {
  function requestPreview(
    method: 'GET' | 'POST',
    path: string,
    options?: RequestOptions,
  ): Promise<SchedulePreview> {
    return http.sendRequest(method, path, schedulePreviewSchema, {
      ...options,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
  }

  return {
    listShifts: query =>
      http.sendRequest('GET', '/schedule-shifts', scheduleShiftPageSchema, {
        query,
      }),
    withdrawShift: ({ id, version }, metadata) =>
      http.sendRequest(
        'DELETE',
        `/schedule-shifts/${id}`,
        scheduleShiftSchema,
        { query: { version }, metadata },
      ),
    downloadTemplate: format =>
      http.downloadFile(
        '/schedule-imports/template',
        { baseName: 'schedule-template', format },
        { format },
      ),
    previewFile: (file, dateOrder) =>
      http.uploadFile('/schedule-imports', file, schedulePreviewSchema, {
        dateOrder,
      }),
    previewPattern: (body, metadata) =>
      requestPreview('POST', '/schedule-previews', { body, metadata }),
    previewEdit: ({ id, version }, fields, metadata) =>
      requestPreview('POST', `/schedule-shifts/${id}/preview`, {
        body: { ...fields, version },
        metadata,
      }),
    getPreview: id => requestPreview('GET', `/schedule-previews/${id}`),
    correctPreview: (id, body, metadata) =>
      requestPreview('POST', `/schedule-previews/${id}/corrections`, {
        body,
        metadata,
      }),
    publishPreview: (id, checksum, metadata) =>
      http.sendRequest(
        'POST',
        `/schedule-previews/${id}/publish`,
        shiftCountsSchema,
        {
          body: { checksum },
          metadata,
        },
      ),
  };
}
