import { keepScreenAwake } from '../../src/services/device/native/keepScreenAwake';
import type {
  CameraAccess,
  ScanServices,
} from '../../src/services/device/scanServices';
import { showSuccessToast } from '../../src/services/toast';
import BrowserScannerView from './BrowserScannerView';
import { showSiteSettingsHelp } from './showSiteSettingsHelp';
import { closeWebcam, openWebcam } from './useWebcamScanner';

// A computer without a webcam counts as granted, so that a code can be pasted.
let requestedAccess: CameraAccess = 'undetermined';

export const browserScanServices: ScanServices = {
  ScannerView: BrowserScannerView,
  async getCameraAccess() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? requestedAccess : state;
  },
  async requestCameraAccess() {
    try {
      closeWebcam(await openWebcam());
      requestedAccess = 'granted';
    } catch {
      requestedAccess = 'denied';
    }
  },
  openCameraSettings: showSiteSettingsHelp,
  keepScreenAwake,
  async shareUrl(url) {
    await navigator.clipboard.writeText(url);
    showSuccessToast('Link copied');
  },
};
