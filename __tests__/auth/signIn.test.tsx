import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressControl, typeText } from '../support/app';
import { TestDevice } from '../support/TestDevice';

beforeEach(async () => {
  await launchApp(await TestDevice.create());
});

async function requestPasscode(email) {
  await typeText('Email', email);
  await pressControl('Send me a passcode');
}

it('shows the message for an unknown account and keeps the email', async () => {
  await requestPasscode('unknown@example.org');

  expect(
    screen.getByText('No account on the institution system'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'unknown@example.org',
  );
});

it('shows an incomplete email beside its field', async () => {
  await requestPasscode('resident');

  expect(screen.getByText(/Enter a full email address/)).toBeOnTheScreen();
});

it.each([
  '12345678',
  '1234 5678',
  'Your passcode is 12345678. It works for 10 minutes.',
])('signs in as soon as "%s" is entered', async text => {
  await requestPasscode('resident@example.org');

  await typeText('Passcode', text);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

it('offers to resend after 30 seconds', async () => {
  await requestPasscode('resident@example.org');
  expect(screen.getByRole('button', { name: /^Resend in/ })).toBeDisabled();

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Resend passcode' })).toBeEnabled();
});
