import { LocalDatabase } from '../../src/services/storage/LocalDatabase';
import { MIGRATIONS } from '../../src/services/storage/migrations';
import { openMemoryDatabase } from '../support/memoryDatabase';

async function openVersion1Database() {
  const connection = await openMemoryDatabase();
  await connection.execAsync(`
    ${MIGRATIONS[0].join(';')};
    pragma user_version = 1;
    insert into session values (1, '{"id":"user"}', '2027-01-08T12:00:00.000Z');
    insert into outbox values
      ('item', 'user', 1, 'hours.create', '[]', '{}', 'UTC', '2027-01-08T12:00:00.000Z', 0, null);
    insert into drafts values ('user', 'evaluation', '{"question":3}');
    insert into query_cache values ('["hours","entries"]', '[]', 1), ('["reports","overview"]', '[]', 1);
  `);
  return connection;
}

it.each(['session', 'outbox', 'drafts'])(
  'keeps the %s rows of version 1',
  async table => {
    const connection = await openVersion1Database();
    const storedRows = await connection.getAllAsync(
      `select * from ${table}`,
      [],
    );

    const database = await LocalDatabase.open(connection);

    expect(storedRows).toHaveLength(1);
    expect(await database.selectRows(`select * from ${table}`)).toEqual(
      storedRows,
    );
  },
);

it('drops only the cached reports of version 1', async () => {
  const database = await LocalDatabase.open(await openVersion1Database());

  expect(await database.selectRows('select queryKey from query_cache')).toEqual(
    [{ queryKey: '["hours","entries"]' }],
  );
});
