import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressControl,
  selectOption,
} from '../support/app';
import { TestDevice } from '../support/TestDevice';

beforeEach(async () => {
  const device = await TestDevice.create();
  await device.signIn('resident');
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
