import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { NetworkError } from '../../src/services/errors';
import {
  advanceTime,
  launchApp,
  openFromMenu,
  pickDateTime,
  pressControl,
  selectOption,
  typeText,
} from '../support/app';
import { TestDevice } from '../support/TestDevice';

const OFFLINE_MESSAGE = /This needs a connection/;
let device, reports;

function buildTrainee(fullName, hours = {}) {
  return {
    id: randomUUID(),
    fullName,
    email: 'trainee@example.org',
    role: 'gme',
    isCurrent: true,
    hasResidentRecords: true,
    hours: {
      meanWeeklyHours: 60,
      violationCount: 0,
      cautionCount: 0,
      unapprovedCount: 0,
      daysSinceLastLog: 1,
      isBehind: false,
      ...hours,
    },
    targets: { achievedCount: 1, totalCount: 4 },
    attendance: { conferenceCount: 4, presentCount: 3, syncedLateCount: 0 },
    overdueEvaluationCount: 0,
  };
}

beforeEach(async () => {
  const items = [
    buildTrainee('Thanh Nguyễn', { meanWeeklyHours: 87, unapprovedCount: 2 }),
    buildTrainee('Daniel Reyes', {
      meanWeeklyHours: 0,
      daysSinceLastLog: null,
      isBehind: true,
    }),
    buildTrainee('Amira Haddad', { unapprovedCount: 3 }),
  ];
  reports = {
    listOverview: jest.fn(async () => ({ items })),
    listTrainees: async () => ({ items }),
    sendHourReminders: jest.fn(async () => ({
      remindedCount: 1,
      skippedCount: 0,
    })),
    downloadProgramSheet: jest.fn(),
  };
  device = await TestDevice.create();
  const createApi = device.server.createApi.bind(device.server);
  jest
    .spyOn(device.server, 'createApi')
    .mockImplementation(tokens => ({ ...createApi(tokens), reports }));
  await device.signIn('coordinator');
});

async function openScreen(linkName) {
  await launchApp(device);
  await openFromMenu(linkName);
}

describe('Home', () => {
  it('sums the unapproved shifts of all trainees', async () => {
    await launchApp(device);

    expect(
      screen.getByRole('button', { name: /Unapproved shifts/ }),
    ).toHaveTextContent(/5Unapproved/);
  });

  it('opens the trainees behind a figure', async () => {
    await launchApp(device);
    await pressControl(/Over 80 hours/);

    expect(screen.getByTestId('trainee')).toHaveTextContent(/Thanh Nguyễn/);
  });

  it('keeps its figures after a cold start without a connection', async () => {
    await launchApp(device);
    screen.unmount();
    reports.listOverview.mockRejectedValue(new NetworkError('offline'));

    await launchApp(device);

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });
});

describe('Trainees', () => {
  beforeEach(() => openScreen('Trainees'));

  it('finds a name typed without its accents', async () => {
    await typeText('Search trainees', 'nguyen');

    expect(screen.getByTestId('trainee')).toHaveTextContent(/Thanh Nguyễn/);
  });

  it('shows no mean for a trainee who has logged nothing', async () => {
    await selectOption('Show', 'Behind on hours');

    expect(screen.getByTestId('trainee')).toHaveTextContent(
      /Nothing logged.*28-day meanUnknown/,
    );
  });

  it('shows a failed reminder in its dialog', async () => {
    reports.sendHourReminders.mockRejectedValue(new NetworkError('offline'));
    await pressControl('Remind 1 behind on hours');
    await pressControl('Send');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('Reports', () => {
  beforeEach(() => openScreen('Reports'));

  it('refuses a last day before the first', async () => {
    await pickDateTime('Last day', '2020-01-01');

    expect(
      screen.getByText('The last day cannot be before the first day.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export Excel' })).toBeDisabled();
  });

  it('requires a trainee for the packet', async () => {
    await selectOption('Report', 'Review packet');

    expect(screen.getByText('Choose a trainee')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Review packet (PDF)' }),
    ).toBeDisabled();
  });

  it('says why a download failed', async () => {
    reports.downloadProgramSheet.mockRejectedValue(new NetworkError('offline'));
    await pressControl('Export CSV');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a slow download', () => {
  const file = { baseName: 'hours', format: 'csv' };
  let resolveDownload;

  async function finishDownload() {
    resolveDownload(file);
    await advanceTime();
  }

  beforeEach(async () => {
    reports.downloadProgramSheet.mockReturnValue(
      new Promise(resolve => {
        resolveDownload = resolve;
      }),
    );
    await openScreen('Reports');
    await pressControl('Export CSV');
  });

  it('opens when it finishes', async () => {
    await finishDownload();

    expect(device.services.saveAndOpenFile).toHaveBeenCalledWith(file);
  });

  it('makes the menu unavailable', () => {
    expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
  });

  it('does not open after it was cancelled', async () => {
    await pressControl('Cancel');

    await finishDownload();

    expect(device.services.saveAndOpenFile).not.toHaveBeenCalled();
  });
});
