// SIMULATION_ACTIONS and SIMULATION_SEED select the run. The seed fixes the
// actions and the sequence of faults; their interleaving depends on timing.
import { execSync } from 'node:child_process';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { TEST_DOMAIN } from '../../../e2e/support/addresses';
import { findFailedItem, hasRecord } from '../../../src/services/outbox/items';
import { findActiveUser } from '../../src/features/auth/users.queries';
import { ProgramFixture } from '../routes/program-fixture';
import { setUpTestServer } from '../test-server';
import { recordPlanArbitrary } from './actions';
import { Cluster } from './cluster';
import { FAULT_WEIGHTS, FaultProxy } from './fault-proxy';
import { SimulatedPhone } from './simulated-phone';

const ACTION_COUNT = Number(process.env.SIMULATION_ACTIONS ?? 400);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const ACTIONS_PER_PHONE = 100;
const PHONE_INDEXES = Array.from(
  { length: Math.ceil(ACTION_COUNT / ACTIONS_PER_PHONE) },
  (_, index) => index,
);

// This instance only prepares records. The phones reach the cluster.
const server = setUpTestServer();
let cluster;
let proxy;
let unsentCount = 0;

beforeAll(async () => {
  execSync('npm run --workspace dev bundle');
  cluster = new Cluster(
    server.database,
    server.config.DATABASE_URL,
    server.mailbox.url,
  );
  await cluster.start();
  proxy = new FaultProxy(cluster, SEED);
  await proxy.start();
});

afterAll(async () => {
  proxy.stop();
  await cluster.stop();
});

async function startPhone({ users }) {
  server.clock.setTime(new Date());
  await server.signIn(users.coordinator);
  const { id, accessToken, refreshToken } = await server.signIn(users.gme);
  const directoryId = `resident+${id}@${TEST_DOMAIN}`;
  await server.database
    .updateTable('users')
    .set({ directoryId })
    .where('id', '=', id)
    .execute();
  const user = await findActiveUser(server.database, directoryId);
  return SimulatedPhone.start(proxy.url, { accessToken, refreshToken, user });
}

/** Resolves to the actions that the app accepted as saved. */
async function runPlan(phone, fixture, plan) {
  server.clock.setTime(new Date());
  const actions = (await plan.buildActions(fixture, plan.slotIndex)).slice(
    0,
    plan.actionCount,
  );
  const savedActions = [];
  for (const [index, action] of actions.entries()) {
    // A user who sees "Needs attention" does not go on editing that record.
    if (
      findFailedItem(phone.items, action.records[0].id) ||
      !(await phone.saveAction(action))
    ) {
      break;
    }
    savedActions.push(action);
    if (index === plan.restartIndex) {
      await phone.restart();
    }
  }
  return savedActions;
}

/** Counts from the audit log, which is independent of the idempotency records. */
async function countAppliedActions(actorId, recordId) {
  const { rows } = await sql`
    select count(*) from audit_events
    where "actorId" = ${actorId} and action <> 'evaluation.request'
      and ("recordId" = ${recordId} or after ->> 'conferenceId' = ${recordId})
  `.execute(server.database);
  return rows[0].count;
}

it.each(PHONE_INDEXES)(
  'phone %i: each saved action is applied exactly once, or needs attention with its input',
  { timeout: 300_000 },
  async phoneIndex => {
    const fixture = await ProgramFixture.create(server);
    const phone = await startPhone(fixture);
    const plans = fc.sample(fc.noBias(recordPlanArbitrary), {
      seed: SEED + phoneIndex,
      numRuns: 5 * ACTIONS_PER_PHONE,
    });

    const actionsByRecord = [];
    while (actionsByRecord.flat().length < ACTIONS_PER_PHONE) {
      actionsByRecord.push(await runPlan(phone, fixture, plans.shift()));
    }
    await phone.syncUntilSettled();
    phone.stop();

    for (const actions of actionsByRecord.filter(({ length }) => length > 0)) {
      const recordId = actions[0].records[0].id;
      const appliedCount = await countAppliedActions(
        fixture.users.gme.id,
        recordId,
      );
      const unsentItems = phone.items.filter(item => hasRecord(item, recordId));

      expect(appliedCount + unsentItems.length, actions[0].kind).toBe(
        actions.length,
      );
      expect(unsentItems.map(item => item.payload)).toEqual(
        actions.slice(appliedCount).map(action => action.payload),
      );
    }
    // The plans cause overlaps; a fault must never cause a failure.
    expect(
      phone.items.filter(
        ({ failure }) => failure && failure.code !== 'overlap',
      ),
    ).toEqual([]);
    unsentCount += phone.items.length;
  },
);

it('exercised every fault and left some items needing attention', () => {
  expect([...proxy.injectedFaults].sort()).toEqual(
    Object.keys(FAULT_WEIGHTS).sort(),
  );
  expect(unsentCount).toBeGreaterThan(0);
});

it('crashed no instance and drew no 500', () => {
  expect(cluster.crashCount).toBe(0);
  expect(proxy.responseStatuses).not.toContain(500);
});
