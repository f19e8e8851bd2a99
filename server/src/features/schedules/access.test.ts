import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildRow,
  correctPreview,
  listShifts,
  previewEdit,
  previewPattern,
  previewRows,
  publishPreview,
  publishRows,
  uploadSchedule,
  withdrawShift,
} from '../../../test/schedules';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let otherCoordinator;
let resident;
let shift;
let preview;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  otherCoordinator = await server.createUser('coordinator', {
    program: await server.createProgram(),
  });
  resident = await server.createUser('gme');
  [shift] = await publishRows(coordinator, [buildRow(resident, 5)]);
  preview = await previewRows(coordinator, [buildRow(resident, 6)]);
});

describe.each([
  [
    'listing a trainee’s shifts',
    user => user.api.get(`/api/schedule-shifts?userId=${resident.id}`),
  ],
  ['adding a shift', user => previewPattern(user, [resident])],
  [
    'editing a shift',
    user =>
      previewEdit(user, shift, {
        locationId: user.program.locationIds['Main OR'],
      }),
  ],
  ['withdrawing a shift', user => withdrawShift(user, shift)],
  [
    'reading a preview',
    user => user.api.get(`/api/schedule-previews/${preview.id}`),
  ],
  [
    'correcting a preview',
    user => correctPreview(user, preview, { kind: 'remove_row', row: 2 }),
  ],
  ['publishing a preview', user => publishPreview(user, preview)],
])('%s', (_name, sendRequest) => {
  it('is a 404 for the coordinator of another program', async () => {
    expect((await sendRequest(otherCoordinator)).status).toBe(404);
  });

  it('is a 403 for a trainee', async () => {
    expect((await sendRequest(resident)).status).toBe(403);
  });
});

it('denies a trainee the import', async () => {
  expect((await uploadSchedule(resident, '')).status).toBe(403);
});

it('lists no shift of another program', async () => {
  expect(await listShifts(otherCoordinator)).toEqual([]);
});

it.each([
  [
    'a new shift',
    locationId => previewPattern(coordinator, [resident], { locationId }),
  ],
  ['an edit', locationId => previewEdit(coordinator, shift, { locationId })],
  [
    'a correction',
    locationId =>
      correctPreview(coordinator, preview, {
        kind: 'edit_row',
        row: 2,
        fields: { ...shift, locationId },
      }),
  ],
])(
  'answers 404 to another program’s location in %s',
  async (_name, sendRequest) => {
    expect(
      (await sendRequest(otherCoordinator.program.locationIds['Main OR']))
        .status,
    ).toBe(404);
  },
);
