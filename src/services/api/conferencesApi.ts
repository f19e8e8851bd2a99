import {
  attendancePageSchema,
  attendanceSchema,
  conferenceCodeSchema,
  conferencePageSchema,
  conferenceRosterSchema,
  conferenceSchema,
  projectorLinkSchema,
  scanResultSchema,
  type Attendance,
  type AttendanceCorrection,
  type AttendanceRecord,
  type Conference,
  type ConferenceCode,
  type ConferenceDeletion,
  type ConferenceQuery,
  type ConferenceRoster,
  type ConferenceUpdate,
  type NewConference,
  type Page,
  type PageQuery,
  type ProjectorLink,
  type ScanRequest,
  type ScanResult,
} from '@wardtally/domain';
import type { HttpClient } from './HttpClient';
import type { WriteMetadata } from './types';

export interface ConferencesApi {
  listConferences(query: ConferenceQuery): Promise<Page<Conference>>;
  createConference(
    conference: NewConference,
    metadata: WriteMetadata,
  ): Promise<Conference>;
  updateConference(
    id: string,
    update: ConferenceUpdate,
    metadata: WriteMetadata,
  ): Promise<Conference>;
  deleteConference(
    id: string,
    deletion: ConferenceDeletion,
    metadata: WriteMetadata,
  ): Promise<Conference>;
  getCode(id: string): Promise<ConferenceCode>;
  getProjectorLink(id: string): Promise<ProjectorLink>;
  getRoster(id: string): Promise<ConferenceRoster>;
  correctAttendance(
    id: string,
    correction: AttendanceCorrection,
    metadata: WriteMetadata,
  ): Promise<Attendance>;
  recordScan(scan: ScanRequest, metadata: WriteMetadata): Promise<ScanResult>;
  listAttendance(query: PageQuery): Promise<Page<AttendanceRecord>>;
}

export function createConferencesApi(http: HttpClient): ConferencesApi {
  return {
    listConferences: query =>
      http.sendRequest('GET', '/conferences', conferencePageSchema, { query }),
    createConference: (body, metadata) =>
      http.sendRequest('POST', '/conferences', conferenceSchema, {
        body,
        metadata,
      }),
    updateConference: (id, body, metadata) =>
      http.sendRequest('PUT', `/conferences/${id}`, conferenceSchema, {
        body,
        metadata,
      }),
    deleteConference: (id, query, metadata) =>
      http.sendRequest('DELETE', `/conferences/${id}`, conferenceSchema, {
        query,
        metadata,
      }),
    getCode: id =>
      http.sendRequest('GET', `/conferences/${id}/code`, conferenceCodeSchema),
    getProjectorLink: id =>
      http.sendRequest(
        'GET',
        `/conferences/${id}/projector-link`,
        projectorLinkSchema,
      ),
    getRoster: id =>
      http.sendRequest(
        'GET',
        `/conferences/${id}/roster`,
        conferenceRosterSchema,
      ),
    correctAttendance: (id, body, metadata) =>
      http.sendRequest(
        'POST',
        `/conferences/${id}/corrections`,
        attendanceSchema,
        { body, metadata },
      ),
    recordScan: (body, metadata) =>
      http.sendRequest('POST', '/attendance/scans', scanResultSchema, {
        body,
        metadata,
      }),
    listAttendance: query =>
      http.sendRequest('GET', '/attendance', attendancePageSchema, { query }),
  };
}
