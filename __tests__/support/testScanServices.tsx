import { View } from 'react-native';

/** Exposes its props, so that a test can fire `codeRead`, `started` and `error`. */
function TestScannerView(props) {
  return <View testID="scanner" {...props} />;
}

export function createTestScanServices() {
  return {
    ScannerView: TestScannerView,
    getCameraAccess: jest.fn(async () => 'granted'),
    requestCameraAccess: jest.fn(async () => {}),
    openCameraSettings: jest.fn(async () => {}),
    keepScreenAwake: jest.fn(() => () => {}),
    shareUrl: jest.fn(async () => {}),
  };
}
