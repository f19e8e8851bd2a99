import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  openFromMenu,
  pickDateTime,
  pressControl,
  selectOption,
} from '../support/app';
import { buildFields, seedScheduledShift } from '../support/hours';
import { TestDevice } from '../support/TestDevice';

beforeEach(async () => {
  const device = await TestDevice.create();
  await device.signIn('resident');
  seedScheduledShift(device, buildFields(0, '06:00', '18:00'));
  await launchApp(device);
});

/** Returns while the menu is still closing. */
async function selectMenuLink(name) {
  await pressControl('Menu');
  fireEvent.press(screen.getByRole('link', { name }));
  await advanceTime(0);
}

it('opens the screen without waiting for the menu to close', async () => {
  await selectMenuLink('Settings');

  expect(
    screen.getByText('Everything is synced', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('asks about a changed form only after the menu has closed', async () => {
  await pressControl(/^Hours/);
  await pressControl(/^Add hours: Today/);
  await selectOption('Location', 'Main OR');

  await selectMenuLink('Settings');
  expect(
    screen.queryByText('Leave without saving?', {
      includeHiddenElements: true,
    }),
  ).toBeNull();

  await advanceTime();
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

describe('with a changed form below the top screen', () => {
  beforeEach(async () => {
    await pressControl(/^Hours/);
    await pressControl(/^Add hours: Today/);
    await selectOption('Location', 'Main OR');
    await pressControl('Save');
    await pressControl('Open that shift');
  });

  it('returns to that form to ask', async () => {
    await openFromMenu('Settings');

    await pressControl('Keep editing');

    expect(
      screen.getByRole('heading', { name: 'Add hours' }),
    ).toBeOnTheScreen();
  });

  it('asks once for each changed form', async () => {
    await pickDateTime('End', '17:00');
    await openFromMenu('Settings');

    await pressControl('Leave');
    await pressControl('Leave');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
