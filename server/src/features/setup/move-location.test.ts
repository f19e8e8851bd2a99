import { expect, it } from 'vitest';
import {
  setUpProcedureFixture,
  VALID_FIELDS,
} from '../../../test/procedure-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpProcedureFixture(server);

it('credits the same department whether or not a field was corrected after the move', async () => {
  const { locationIds, departmentIds } = server.program;
  const unchangedLog = await fixture.createLog();
  const log = await fixture.createLog();
  await fixture.coordinator.api.put(
    `/api/locations/${locationIds['Main OR']}`,
    {
      name: 'Main OR',
      departmentId: departmentIds['Critical Care'],
      retired: false,
      version: 1,
    },
  );
  const { body: correctedLog } = await fixture.putLog(log, {
    fields: { ...VALID_FIELDS, attempts: 2 },
  });

  await fixture.confirmLog(unchangedLog);
  await fixture.confirmLog(correctedLog);

  expect(
    (await fixture.listPrivileges()).map(({ completed }) => completed),
  ).toContain(2);
});
