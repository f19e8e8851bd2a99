import { act, screen } from '@testing-library/react-native';
import { listLinks } from '../../src/config/screens';
import { summarizePendingWork } from '../../src/services/notifications/reminders';
import {
  advanceTime,
  launchApp,
  openFromMenu,
  pressControl,
} from '../support/app';
import { buildFields, seedEntry } from '../support/hours';
import { mockAppState } from '../support/mockAppState';
import { TestDevice } from '../support/TestDevice';

const CLEARED = { badgeCount: 0, reminder: null };
const setAppState = mockAppState();
let device;
let notifications;

beforeEach(async () => {
  device = await TestDevice.create();
  ({ notifications } = device.services);
  await device.signIn('resident');
  seedEntry(device, buildFields(-1));
  seedEntry(device, buildFields(-2));
});

async function toggleReminders() {
  await openFromMenu('Settings');
  await pressControl('Remind me of pending work', 'checkbox');
}

async function visitHours() {
  await pressControl(/^Hours/);
  await pressControl('Back');
}

describe('with permission', () => {
  beforeEach(async () => {
    notifications.isPermitted = true;
    await launchApp(device);
  });

  it('sets the badge to the pending count', () => {
    expect(notifications.badgeCount).toBe(2);
  });

  it('schedules a reminder for 18:00 that holds only counts', () => {
    expect(notifications.reminder).toEqual({
      title: 'You have 2 pending items',
      body: 'Hours: 2',
      pendingCount: 2,
      screenName: 'Hours',
      deliverAt: new Date('2027-01-08T18:00:00-05:00'),
    });
  });

  it('schedules no second reminder on the same day', async () => {
    jest.setSystemTime(new Date('2027-01-08T18:00:00-05:00'));

    await pressControl(/^Hours/);
    await pressControl(/^Approve Thu, Jan 7/);

    expect(notifications.reminder).toMatchObject({
      body: 'Hours: 1',
      deliverAt: new Date('2027-01-09T18:00:00-05:00'),
    });
  });

  it('opens the screen with the pending work when pressed', async () => {
    act(() => notifications.pressReminder());
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Hours' })).toBeOnTheScreen();
  });

  it('clears when the work is done', async () => {
    await pressControl(/^Hours/);

    await pressControl('Approve all pending');

    expect(notifications).toMatchObject(CLEARED);
  });

  it('clears at sign-out', async () => {
    await openFromMenu('Settings');

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(notifications).toMatchObject(CLEARED);
  });

  it('keeps the reminder when the app is closed', async () => {
    screen.unmount();
    await advanceTime();

    expect(notifications.reminder).not.toBeNull();
  });

  it('stays switched off after a restart', async () => {
    await toggleReminders();
    expect(notifications).toMatchObject(CLEARED);
    screen.unmount();

    await launchApp(device);

    expect(notifications).toMatchObject(CLEARED);
  });
});

describe('without permission', () => {
  beforeEach(() => launchApp(device));

  it('does not prompt at launch', () => {
    expect(notifications.promptCount).toBe(0);
  });

  it('prompts when the user returns to Home with work pending', async () => {
    await visitHours();

    expect(notifications).toMatchObject({ promptCount: 1, badgeCount: 2 });
  });

  it('does not prompt again after a refusal', async () => {
    notifications.grantsPermission = false;

    await visitHours();
    await visitHours();

    expect(notifications.promptCount).toBe(1);
  });

  it('offers the system settings after a refusal', async () => {
    notifications.grantsPermission = false;
    await toggleReminders();

    await pressControl('Open settings');

    expect(notifications.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts once the permission is granted in the system settings', async () => {
    await setAppState('background');
    notifications.isPermitted = true;

    await setAppState('active');

    expect(notifications.badgeCount).toBe(2);
  });
});

it('targets Home when several screens have pending work', () => {
  expect(
    summarizePendingWork({ Hours: 2, Violations: 1 }, listLinks('gme')),
  ).toEqual({
    body: 'Hours: 2 · Violations: 1',
    pendingCount: 3,
    screenName: 'Home',
  });
});
