import { screen } from '@testing-library/react-native';
import GreetingCard from '../../src/components/home/GreetingCard';
import NotificationsSection from '../../src/screens/settings/NotificationsSection';
import { launchApp, openFromMenu, pressControl } from '../support/app';
import { TestDevice } from '../support/TestDevice';

jest.mock('../../src/components/home/GreetingCard', () => jest.fn());
jest.mock('../../src/screens/settings/NotificationsSection', () => jest.fn());

let device;
let consoleError;

function throwRenderError() {
  throw new Error('Render failed');
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  consoleError = jest.spyOn(console, 'error').mockImplementation();
  GreetingCard.mockReset();
  NotificationsSection.mockReset();
  device = await TestDevice.create();
  await device.signIn('resident');
});

afterEach(() => consoleError.mockRestore());

describe('after a crash in Settings', () => {
  beforeEach(async () => {
    NotificationsSection.mockImplementation(throwRenderError);
    await launchApp(device);
    await openFromMenu('Settings');
  });

  it('shows an error message', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Home with Back', async () => {
    await pressControl('Back');

    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('renders the screen again with "Try again"', async () => {
    NotificationsSection.mockReset();

    await pressControl('Try again');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('after a crash in Home', () => {
  beforeEach(async () => {
    GreetingCard.mockImplementation(throwRenderError);
    await launchApp(device);
  });

  it('omits Back, because no screen is below it', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('opens other screens from the menu', async () => {
    await openFromMenu('Settings');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});
