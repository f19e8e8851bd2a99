import {
  assertValidConferenceEnd,
  assertVersion,
  buildScanResult,
  createInvalidCodeError,
  createNotFoundError,
  createScanAttendance,
  formatConferenceCode,
  getMinuteStamp,
  getScanWindowStatus,
  getSecondsUntilRotation,
  isTrainee,
  parseConferenceCode,
  SECOND_MS,
  type AttendanceRecord,
  type Conference,
  type ConferenceCode,
  type ConferencePeriod,
  type ConferenceRoster,
  type ConferenceUpdate,
  type NewConference,
  type ScanResult,
} from '@wardtally/domain';
import type { ConferencesApi } from '../../src/services/api/conferencesApi';
import { completeApi } from './completeApi';
import { createFakeId, FAKE_USERS } from './fakeData';
import type { FakeConnection } from './types';

const FAKE_HMAC = 'f'.repeat(64);

/** Has no weekly series, corrections or projector page. */
export class FakeConferences {
  /** Newest first. */
  readonly attendance: AttendanceRecord[] = [];
  /** The payload of every scan request that arrived. */
  readonly receivedPayloads: string[] = [];
  private readonly conferencesById = new Map<
    string,
    Omit<Conference, 'attendeeCount'>
  >();

  createConference(input: NewConference): Conference {
    assertValidConferenceEnd(input);
    this.conferencesById.set(input.id, {
      ...input,
      programId: FAKE_USERS[0].programId,
      seriesId: null,
      version: 1,
    });
    return this.getConference(input.id);
  }

  updateConference(id: string, update: ConferenceUpdate): Conference {
    const before = this.getConference(id);
    assertVersion(before, update.version ?? before.version, 'conference');
    assertValidConferenceEnd(update);
    this.conferencesById.set(id, {
      ...before,
      ...update,
      version: before.version + 1,
    });
    return this.getConference(id);
  }

  listConferences(period?: ConferencePeriod): Conference[] {
    const getPeriod = ({ end }: Conference): ConferencePeriod =>
      Date.parse(end) < Date.now() ? 'past' : 'upcoming';
    return [...this.conferencesById.keys()]
      .map(id => this.getConference(id))
      .filter(conference => !period || getPeriod(conference) === period);
  }

  getCode(conferenceId: string): ConferenceCode {
    const conference = this.getConference(conferenceId);
    const now = new Date();
    return {
      payload: formatConferenceCode({
        conferenceId,
        minuteStamp: getMinuteStamp(now),
        hmac: FAKE_HMAC,
      }),
      secondsLeft: getSecondsUntilRotation(now),
      windowStatus: getScanWindowStatus(conference, now),
      attendeeCount: conference.attendeeCount,
    };
  }

  recordScan(userId: string, payload: string, queuedSeconds = 0): ScanResult {
    this.receivedPayloads.push(payload);
    const { conferenceId, minuteStamp, hmac } = parseConferenceCode(payload);
    const conference = this.conferencesById.get(conferenceId);
    if (!conference || hmac !== FAKE_HMAC) {
      throw createInvalidCodeError();
    }
    const existing = this.findAttendance(conferenceId, userId);
    if (existing) {
      return buildScanResult('duplicate', existing, conference);
    }
    const attendance = createScanAttendance(
      createFakeId(this.attendance.length),
      {
        userId,
        conference: { ...conference, deletedAt: null },
        minuteStamp,
        scannedAt: new Date(Date.now() - queuedSeconds * SECOND_MS),
        receivedAt: new Date(),
      },
    );
    const result = buildScanResult('recorded', attendance, conference);
    this.attendance.unshift(result.attendance);
    return result;
  }

  createApi({ handleRequest }: FakeConnection): ConferencesApi {
    return completeApi<ConferencesApi>({
      listConferences: ({ period }) =>
        handleRequest(() => ({
          items: this.listConferences(period),
          nextCursor: null,
        })),
      createConference: (input, metadata) =>
        handleRequest(() => this.createConference(input), metadata),
      updateConference: (id, update, metadata) =>
        handleRequest(() => this.updateConference(id, update), metadata),
      getCode: id => handleRequest(() => this.getCode(id)),
      getRoster: id => handleRequest(() => this.getRoster(id)),
      recordScan: ({ payload }, metadata) =>
        handleRequest(
          user => this.recordScan(user.id, payload, metadata.queuedSeconds),
          metadata,
        ),
      listAttendance: () =>
        handleRequest(user => ({
          items: this.attendance.filter(({ userId }) => userId === user.id),
          nextCursor: null,
        })),
    });
  }

  private getConference(id: string): Conference {
    const conference = this.conferencesById.get(id);
    if (!conference) {
      throw createNotFoundError('conference');
    }
    const attendees = this.attendance.filter(
      record => record.conferenceId === id,
    );
    return { ...conference, attendeeCount: attendees.length };
  }

  private getRoster(conferenceId: string): ConferenceRoster {
    return {
      conference: this.getConference(conferenceId),
      entries: FAKE_USERS.filter(isTrainee).map(({ id, fullName, role }) => ({
        userId: id,
        fullName,
        role,
        attendance: this.findAttendance(conferenceId, id) ?? null,
        lastCorrection: null,
      })),
    };
  }

  private findAttendance(
    conferenceId: string,
    userId: string,
  ): AttendanceRecord | undefined {
    return this.attendance.find(
      record =>
        record.conferenceId === conferenceId && record.userId === userId,
    );
  }
}
