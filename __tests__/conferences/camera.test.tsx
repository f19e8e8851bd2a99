import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../support/app';
import { mockAppState } from '../support/mockAppState';
import { TestDevice } from '../support/TestDevice';

const setAppState = mockAppState();
let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
});

async function openScanner() {
  await launchApp(device);
  await pressControl('Scan');
}

function queryScanner() {
  return screen.queryByTestId('scanner', { includeHiddenElements: true });
}

describe('camera', () => {
  beforeEach(openScanner);

  it('is off while another screen is in front', async () => {
    await pressControl('Attendance history');

    expect(queryScanner()).toBeNull();
  });

  it('is off only while the app is in the background', async () => {
    await setAppState('background');
    expect(queryScanner()).toBeNull();

    await setAppState('active');
    expect(queryScanner()).not.toBeNull();
  });

  it('takes the chosen zoom and torch setting', async () => {
    fireEvent(queryScanner(), 'started', { hasTorch: true, maxZoom: 5 });

    await pressControl('4×', 'radio');
    await pressControl('Turn torch on');

    expect(queryScanner().props).toMatchObject({ zoom: 4, isTorchOn: true });
  });

  it('offers no control that the device lacks', () => {
    fireEvent(queryScanner(), 'started', { hasTorch: false, maxZoom: 2 });

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByLabelText('Turn torch on')).toBeNull();
  });

  it('can be restarted after an error', async () => {
    const failedScanner = queryScanner();
    fireEvent(failedScanner, 'error', new Error('Camera is in use'));

    await pressControl('Restart camera');

    expect(failedScanner).not.toBeOnTheScreen();
    expect(queryScanner()).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('explains the camera while the prompt is open', async () => {
    device.services.getCameraAccess.mockResolvedValue('undetermined');
    device.services.requestCameraAccess.mockReturnValue(new Promise(() => {}));

    await openScanner();

    expect(screen.getByText('Scanning uses the camera')).toBeOnTheScreen();
  });

  it('starts the camera once the prompt is accepted', async () => {
    const { getCameraAccess, requestCameraAccess } = device.services;
    getCameraAccess.mockResolvedValue('undetermined');
    requestCameraAccess.mockImplementation(async () =>
      getCameraAccess.mockResolvedValue('granted'),
    );

    await openScanner();

    expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
  });

  it.each(['denied', 'undetermined'])(
    'offers the settings if access stays %s',
    async access => {
      device.services.getCameraAccess.mockResolvedValue(access);
      await openScanner();

      await pressControl('Open settings');

      expect(device.services.openCameraSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('checks again on return from the settings', async () => {
    device.services.getCameraAccess.mockResolvedValue('denied');
    await openScanner();
    await setAppState('background');

    device.services.getCameraAccess.mockResolvedValue('granted');
    await setAppState('active');

    expect(queryScanner()).toBeOnTheScreen();
  });

  it('says so when there is no camera', async () => {
    device.services.getCameraAccess.mockResolvedValue('unavailable');

    await openScanner();

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });
});
