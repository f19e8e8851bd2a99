import { sql } from 'kysely';
import type { Queryable } from '../db/database';

export const SEND_MAIL_TASK = 'send_mail';

/** Never put answers, comments or log field values in mail. */
export interface UserMail {
  /** The address is read from the directory when the mail is sent. */
  userId: string;
  subject: string;
  text: string;
}

export async function insertMailJobs(
  transaction: Queryable,
  mails: readonly UserMail[],
): Promise<void> {
  if (mails.length === 0) {
    return;
  }
  await sql`
    select count(graphile_worker.add_job(${SEND_MAIL_TASK}, mail))
    from json_array_elements(${JSON.stringify(mails)}) as mail
  `.execute(transaction);
}
