import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../db/database';
import { lockUsers } from '../db/locks';
import { insertMailJobs, type UserMail } from '../mail/mail-queue';
import {
  buildAuditEvent,
  insertAuditEvents,
  type AuditedChange,
  type AuditEvent,
} from './audit';
import { findStoredResponse, storeResponse } from './idempotency';
import type { IdempotentRequest } from './request-context';

/** A RequestContext satisfies this; so can a write made without a session. */
export interface WriteContext {
  user: { id: string };
  now: Date;
  savedAt: Date;
  idempotency?: IdempotentRequest;
}

export interface Write {
  transaction: Queryable;
  recordChange<Row extends object>(change: AuditedChange<Row>): void;
  /** The mail is sent after the commit, and retried if that fails. */
  enqueueMail(mail: UserMail): void;
}

@Injectable()
export class WriteService {
  constructor(private readonly database: Database) {}

  /**
   * The write path of every feature. Runs `operation` in one transaction,
   * under the acting user's lock, and commits its audit events, mail and
   * idempotency record with it. A repeated request gets the stored response.
   */
  runWrite<Response extends object>(
    context: WriteContext,
    operation: (write: Write) => Promise<Response>,
  ): Promise<Response> {
    const { user, idempotency, now } = context;
    return this.database.runTransaction(async transaction => {
      const [, stored] = await Promise.all([
        lockUsers(transaction, [user.id]),
        idempotency && findStoredResponse(transaction, user.id, idempotency),
      ]);
      if (stored) {
        return stored as Response;
      }

      const auditEvents: AuditEvent[] = [];
      const mails: UserMail[] = [];
      const response = await operation({
        transaction,
        recordChange: change => auditEvents.push(buildAuditEvent(change)),
        enqueueMail: mail => mails.push(mail),
      });

      await Promise.all([
        insertMailJobs(transaction, mails),
        insertAuditEvents(transaction, auditEvents, context),
        idempotency &&
          storeResponse(transaction, user.id, idempotency, response, now),
      ]);
      return response;
    });
  }
}
