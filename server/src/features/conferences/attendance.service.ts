import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  buildScanResult,
  createInvalidCodeError,
  createScanAttendance,
  idSchema,
  instantSchema,
  MAX_SCAN_QUEUE_AGE_MS,
  parseConferenceCode,
  type AttendanceRecord,
  type Page,
  type PageQuery,
  type ScanResult,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { buildPage, decodeCursor } from '../../http/pagination';
import {
  getEffectiveTime,
  type RequestContext,
} from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { addAttendance } from './attendance-changes';
import { findAttendance, listAttendanceBefore } from './attendance.queries';
import { hasValidHmac } from './conference-codes';
import { findStoredConference } from './conferences.queries';

const PAGE_SIZE = 20;
const sortKeySchema = z.tuple([instantSchema, idSchema]);

@Injectable()
export class AttendanceService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listAttendance(
    userId: string,
    { cursor }: PageQuery,
  ): Promise<Page<AttendanceRecord>> {
    const rows = await listAttendanceBefore(
      this.database,
      userId,
      decodeCursor(cursor, sortKeySchema),
      PAGE_SIZE + 1,
    );
    return buildPage(rows, PAGE_SIZE, row => [row.scannedAt, row.id]);
  }

  /** Checks format, HMAC and program; then for a duplicate; then the time. */
  recordScan(context: RequestContext, payload: string): Promise<ScanResult> {
    const { user, now } = context;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const code = parseConferenceCode(payload);
      const conference = await findStoredConference(
        transaction,
        user.programId,
        code.conferenceId,
      );
      if (!conference || !hasValidHmac(conference, code)) {
        throw createInvalidCodeError();
      }

      const existing = await findAttendance(
        transaction,
        conference.id,
        user.id,
      );
      if (existing) {
        return buildScanResult('duplicate', existing, conference);
      }

      const attendance = createScanAttendance(randomUUID(), {
        userId: user.id,
        conference,
        minuteStamp: code.minuteStamp,
        scannedAt: getEffectiveTime(context, MAX_SCAN_QUEUE_AGE_MS),
        receivedAt: now,
      });
      await addAttendance(write, attendance);
      return buildScanResult('recorded', attendance, conference);
    });
  }
}
