import { screen } from '@testing-library/react-native';
import { createAuthenticatorError } from '../../src/services/device/passkeyServices';
import {
  advanceTime,
  launchApp,
  pressControl,
  setOnline,
  typeText,
} from '../support/app';
import { TestDevice } from '../support/TestDevice';

const SMS_LABEL = 'Text me a passcode instead';
let device;

beforeEach(async () => {
  device = await TestDevice.create();
});

describe('passkey', () => {
  let authenticator;

  beforeEach(() => {
    authenticator = device.services.passkeyAuthenticator;
  });

  it('signs in without an email', async () => {
    await launchApp(device);

    await pressControl('Use a passkey');

    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  });

  it('shows no error when the prompt is cancelled', async () => {
    authenticator.getAssertion.mockResolvedValue(null);
    await launchApp(device);

    await pressControl('Use a passkey');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Use a passkey' })).toBeEnabled();
  });

  it('says what to do when the phone has no passkey', async () => {
    authenticator.getAssertion.mockRejectedValue(
      createAuthenticatorError('passkey_not_found'),
    );
    await launchApp(device);

    await pressControl('Use a passkey');

    expect(screen.getByRole('alert')).toHaveTextContent(/add one in Settings/);
  });

  it('is not offered on a phone without support', async () => {
    authenticator.isSupported.mockReturnValue(false);

    await launchApp(device);

    expect(screen.getByText('Send me a passcode')).toBeOnTheScreen();
    expect(screen.queryByText('Use a passkey')).toBeNull();
  });
});

describe('text message', () => {
  it('is not offered when the server has no gateway', async () => {
    await launchApp(device);

    expect(screen.getByText('Send me a passcode')).toBeOnTheScreen();
    expect(screen.queryByText(SMS_LABEL)).toBeNull();
  });

  it('is offered once a phone that started offline reconnects', async () => {
    device.server.auth.passcodeChannels.push('sms');
    device.setOnline(false);
    await launchApp(device);

    await setOnline(device, true);

    expect(screen.getByText(SMS_LABEL)).toBeOnTheScreen();
  });

  it('is also the channel of a resent passcode', async () => {
    device.server.auth.passcodeChannels.push('sms');
    const requestPasscode = jest.spyOn(device.server.auth, 'requestPasscode');
    await launchApp(device);
    await typeText('Email', 'resident@example.org');
    await pressControl(SMS_LABEL);
    await advanceTime(30_000);

    await pressControl('Resend passcode');

    const channels = requestPasscode.mock.calls.map(([body]) => body.channel);
    expect(channels).toEqual(['sms', 'sms']);
  });
});
