import { expect, it } from 'vitest';
import { postDeactivation, putMembership } from '../../../test/memberships';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();

it.each([
  ['deactivate', postDeactivation],
  [
    'demote',
    (actor, member) => putMembership(actor, member, { role: 'faculty' }),
  ],
])(
  'does not %s a coordinator whose only colleague has left the directory',
  async (_verb, removeCoordinator) => {
    const coordinator = await server.createUser('coordinator');
    const leaver = await server.createUser('coordinator');
    server.directory.accountsById.delete(leaver.directoryId);

    const { status, body } = await removeCoordinator(coordinator, coordinator);

    expect([status, body.code]).toEqual([409, 'last_coordinator']);
  },
);
