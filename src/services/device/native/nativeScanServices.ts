import { Linking, Platform, Share } from 'react-native';
import {
  getDefaultCameraDevice,
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { CameraAccess, ScanServices } from '../scanServices';
import { keepScreenAwake } from './keepScreenAwake';
import NativeScannerView from './NativeScannerView';

const ACCESS_BY_PERMISSION: Record<PermissionStatus, CameraAccess> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const nativeScanServices: ScanServices = {
  ScannerView: NativeScannerView,
  async getCameraAccess() {
    const device = await getDefaultCameraDevice('back');
    return device
      ? ACCESS_BY_PERMISSION[VisionCamera.cameraPermissionStatus]
      : 'unavailable';
  },
  requestCameraAccess: () => VisionCamera.requestCameraPermission(),
  openCameraSettings: () => Linking.openSettings(),
  keepScreenAwake,
  // Android ignores `url`.
  shareUrl: url =>
    Share.share(Platform.OS === 'ios' ? { url } : { message: url }),
};
