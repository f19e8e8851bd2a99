import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { WriteService } from '../http/write.service';

const server = setUpTestServer();

function writeWithMail(user, subject, finishWrite = () => ({})) {
  const now = server.clock.now();
  return server.app
    .get(WriteService)
    .runWrite({ user, now, savedAt: now }, async write => {
      write.enqueueMail({ userId: user.id, subject, text: 'Body' });
      return finishWrite();
    });
}

it('delivers mail that was queued during an outage', async () => {
  const user = await server.createUser('faculty');
  server.mailbox.isAvailable = false;
  await writeWithMail(user, 'Request');
  await expect
    .poll(() => server.logLines.join(''), { timeout: 20_000 })
    .toContain('mail job failed');

  server.mailbox.isAvailable = true;

  expect(await server.receiveMail(user)).toMatchObject([
    { subject: 'Request' },
  ]);
});

it('sends no mail for a write that was rolled back', async () => {
  const user = await server.createUser('faculty');

  await expect(
    writeWithMail(user, 'Request', () => Promise.reject(new Error('rollback'))),
  ).rejects.toThrow();

  expect(await server.receiveMail(user)).toEqual([]);
});

it('keeps a line break in the subject from adding a header', async () => {
  const user = await server.createUser('faculty');

  await writeWithMail(user, 'Request\r\nCc: other@example.org');

  const [message] = await server.receiveMail(user);
  expect(message.recipients).toEqual([user.email]);
  expect(message.cc).toBeUndefined();
});
