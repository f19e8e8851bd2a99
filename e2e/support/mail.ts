import { expect } from '@playwright/test';
import { MAILBOX_URL } from './addresses';

export async function listMail(email) {
  const messages = await (await fetch(`${MAILBOX_URL}/api/email`)).json();
  return messages
    .filter(message => message.to[0].address === email)
    .sort((first, second) => first.time.localeCompare(second.time));
}

/** Waits for mail to `email` that matches `pattern`, and returns the newest match. */
export async function waitForMailText(email, pattern) {
  const findMatch = async () =>
    (await listMail(email))
      .map(message => message.text.match(pattern)?.[0])
      .findLast(Boolean);
  await expect.poll(findMatch).toBeDefined();
  return findMatch();
}
