import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, setOnline, typeText } from '../support/app';
import { launchAndOpenTile, seedLog } from '../support/procedures';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
});

async function findPrivilege(query) {
  await launchAndOpenTile(device, 'Privileges');
  await typeText('Search procedures', query);
  return screen.getByTestId('privilege');
}

it('shows "No target set" and not "Achieved" for a target of 0', async () => {
  seedLog(device, {
    procedure: 'Laceration repair',
    location: 'Ward 4 East',
    status: 'confirmed',
  });

  const card = await findPrivilege('laceration');

  expect(card).toHaveTextContent(/No target set.*1 completed/);
  expect(card).not.toHaveTextContent(/Achieved/);
});

it('explains the supervision level', async () => {
  expect(await findPrivilege('chest')).toHaveTextContent(
    /Direct supervision.*must be in the room/,
  );
});

it('opens from the cache after a cold start offline', async () => {
  seedLog(device, { status: 'confirmed' });
  await launchApp(device);
  await setOnline(device, false);
  screen.unmount();

  expect(await findPrivilege('chest')).toHaveTextContent(/1 of 5/);
});

it('opens the logs behind a count', async () => {
  seedLog(device, { status: 'confirmed' });
  seedLog(device, { status: 'confirmed', procedure: 'Arterial line' });
  seedLog(device);
  await launchAndOpenTile(device, 'Privileges');

  await pressControl(/^Chest tube/);

  expect(screen.getByTestId('procedure-log')).toHaveTextContent(
    /Chest tube.*Confirmed/,
  );
});
