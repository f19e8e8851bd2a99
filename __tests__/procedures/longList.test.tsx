import '@shopify/flash-list/jestSetup';
import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@wardtally/domain';
import ListRow from '../../src/components/ListRow';
import { setOnline } from '../support/app';
import {
  changeServerLog,
  launchAndOpenTile,
  seedLog,
} from '../support/procedures';
import { TestDevice } from '../support/TestDevice';
import { NOW } from '../support/time';

// Each render of a log's row renders one ListRow.
jest.mock('../../src/components/ListRow', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/components/ListRow').default),
}));

const LOG_COUNT = 5000;
let device;
let logs;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
  logs = Array.from({ length: LOG_COUNT }, (_, index) => {
    const performedAt = new Date(Date.parse(NOW) - (index + 1) * HOUR_MS);
    return seedLog(device, { performedAt: performedAt.toISOString() });
  });
  await launchAndOpenTile(device, 'Procedures');
});

async function listRowsRenderedByRefetch() {
  ListRow.mockClear();
  await setOnline(device, false);
  await setOnline(device, true);
  return ListRow.mock.calls.map(([props]) => props.subtitle);
}

it('mounts only the rows near the viewport', () => {
  const list = screen.root.find(
    ({ props }) => props.keyExtractor && props.data,
  );

  expect(list.props.data).toHaveLength(LOG_COUNT);
  expect(screen.getAllByTestId('procedure-log').length).toBeLessThan(20);
});

it('re-renders one row when one log changes', async () => {
  changeServerLog(device, logs[2], { status: 'confirmed' });

  expect(await listRowsRenderedByRefetch()).toEqual(['Jan 8, 2027, 09:00']);
});

it('renders only the new row when a log is added', async () => {
  seedLog(device, { performedAt: NOW });

  expect(await listRowsRenderedByRefetch()).toEqual(['Jan 8, 2027, 12:00']);
});
