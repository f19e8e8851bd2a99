import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { prepareQuery } from './prepared-query';

const server = setUpTestServer();

const insertValue = prepareQuery(
  (_database, bind) =>
    sql`insert into samples (value) values (${bind('value')})`,
);

async function listValues(database) {
  const { rows } = await sql`select value from samples order by id`.execute(
    database,
  );
  return rows.map(row => row.value);
}

beforeEach(async () => {
  await sql`
    drop table if exists samples;
    create table samples (id serial, value integer unique)
  `.execute(server.database);
});

it('runs statements that are started together in the order of the calls', async () => {
  const [, valuesBetween] = await server.database.runTransaction(transaction =>
    Promise.all([
      insertValue(transaction, { value: 1 }),
      transaction.selectFrom('samples').select('value').execute(),
      insertValue(transaction, { value: 2 }),
    ]),
  );

  expect(valuesBetween).toEqual([{ value: 1 }]);
  expect(await listValues(server.database)).toEqual([1, 2]);
});

it('rolls back a statement that is in flight when the operation throws', async () => {
  const result = server.database.runTransaction(transaction =>
    Promise.all([
      insertValue(transaction, { value: 1 }),
      Promise.reject(new Error('invalid input')),
    ]),
  );

  await expect(result).rejects.toThrow('invalid input');
  expect(await listValues(server.database)).toEqual([]);
});

it('refuses a statement that is started after the transaction has ended', async () => {
  const { transaction } = await server.database.runTransaction(
    async openTransaction => ({ transaction: openTransaction }),
  );

  await expect(insertValue(transaction, { value: 1 })).rejects.toThrow(
    'after its transaction ended',
  );
});

it('reports the error that aborted the transaction to every later statement', async () => {
  let errorCodes;
  const result = server.database.runTransaction(async transaction => {
    const outcomes = await Promise.allSettled(
      [1, 1, 2].map(value => insertValue(transaction, { value })),
    );
    errorCodes = outcomes.map(outcome => outcome.reason?.code);
  });

  await result.catch(() => undefined);
  expect(errorCodes).toEqual([undefined, '23505', '23505']);
});

it('does not report a commit when the operation ignored a failed statement', async () => {
  const result = server.database.runTransaction(async transaction => {
    await insertValue(transaction, { value: 1 });
    await insertValue(transaction, { value: 1 }).catch(() => undefined);
  });

  await expect(result).rejects.toMatchObject({ code: '23505' });
  expect(await listValues(server.database)).toEqual([]);
});

it('prepares a query once for each connection', async () => {
  const { rows } = await server.database.runTransaction(async transaction => {
    await insertValue(transaction, { value: 1 });
    await insertValue(transaction, { value: 2 });
    return sql`
      select from pg_prepared_statements where statement like 'insert into samples%'
    `.execute(transaction);
  });

  expect(rows).toHaveLength(1);
});
