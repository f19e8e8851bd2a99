import {
  buildReportBaseName,
  hourHistoryPageSchema,
  hourReminderResultSchema,
  reportTraineePageSchema,
  supervisionOverrideSchema,
  traineeOverviewPageSchema,
  traineeReviewSchema,
  type DateRange,
  type HourHistoryEvent,
  type HourReminderResult,
  type Page,
  type PageQuery,
  type Person,
  type ReportSheetFormat,
  type ReportTrainee,
  type SheetReportKind,
  type SupervisionOverride,
  type SupervisionOverrideUpdate,
  type TraineeOverview,
  type TraineeReview,
} from '@wardtally/domain';
import type { DownloadedFile } from '../device/fileServices';
import type { HttpClient } from './HttpClient';
import type { WriteMetadata } from './types';

export interface SheetRequest {
  kind: SheetReportKind;
  format: ReportSheetFormat;
  range: DateRange;
}

export interface ReportsApi {
  listOverview(): Promise<Page<TraineeOverview>>;
  /** Includes former trainees. */
  listTrainees(): Promise<Page<ReportTrainee>>;
  sendHourReminders(metadata: WriteMetadata): Promise<HourReminderResult>;
  getReview(traineeId: string, range: DateRange): Promise<TraineeReview>;
  listHourHistory(
    traineeId: string,
    query: PageQuery,
  ): Promise<Page<HourHistoryEvent>>;
  saveSupervisionOverride(
    traineeId: string,
    procedureId: string,
    update: SupervisionOverrideUpdate,
    metadata: WriteMetadata,
  ): Promise<SupervisionOverride>;
  /** Without `trainee`, the report covers the whole program. */
  downloadProgramSheet(
    request: SheetRequest,
    trainee?: Person,
  ): Promise<DownloadedFile>;
  downloadPacket(trainee: Person, range: DateRange): Promise<DownloadedFile>;
  downloadOwnSheet(request: SheetRequest): Promise<DownloadedFile>;
  downloadOwnPacket(range: DateRange): Promise<DownloadedFile>;
}

export function createReportsApi(http: HttpClient): ReportsApi {
  function downloadSheet(
    basePath: string,
    { kind, format, range }: SheetRequest,
    trainee?: Person,
  ): Promise<DownloadedFile> {
    return http.downloadFile(
      `${basePath}/${kind}`,
      { baseName: buildReportBaseName(kind, range, trainee?.fullName), format },
      { ...range, format, traineeId: trainee?.id },
    );
  }

  function downloadPdf(
    path: string,
    range: DateRange,
    traineeName?: string,
  ): Promise<DownloadedFile> {
    const baseName = buildReportBaseName('review-packet', range, traineeName);
    return http.downloadFile(path, { baseName, format: 'pdf' }, range);
  }

  return {
    listOverview: () =>
      http.sendRequest('GET', '/trainees/overview', traineeOverviewPageSchema),
    listTrainees: () =>
      http.sendRequest('GET', '/trainees', reportTraineePageSchema),
    sendHourReminders: metadata =>
      http.sendRequest(
        'POST',
        '/trainees/hour-reminders',
        hourReminderResultSchema,
        { body: {}, metadata },
      ),
    getReview: (traineeId, query) =>
      http.sendRequest(
        'GET',
        `/trainees/${traineeId}/review`,
        traineeReviewSchema,
        { query },
      ),
    listHourHistory: (traineeId, query) =>
      http.sendRequest(
        'GET',
        `/trainees/${traineeId}/hour-history`,
        hourHistoryPageSchema,
        { query },
      ),
    saveSupervisionOverride: (traineeId, procedureId, body, metadata) =>
      http.sendRequest(
        'PUT',
        `/trainees/${traineeId}/supervision/${procedureId}`,
        supervisionOverrideSchema,
        { body, metadata },
      ),
    downloadProgramSheet: (request, trainee) =>
      downloadSheet('/reports', request, trainee),
    downloadPacket: ({ id, fullName }, range) =>
      downloadPdf(`/trainees/${id}/packet`, range, fullName),
    downloadOwnSheet: request => downloadSheet('/me/reports', request),
    downloadOwnPacket: range => downloadPdf('/me/packet', range),
  };
}
