import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { selectPayload } from '../../conferences/selectPayload';
import type { ScannerViewProps } from '../scanServices';

// A new array would make the scanner recreate its output on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export default function NativeScannerView({
  isTorchOn,
  zoom,
  onStarted,
  onCodeRead,
  onError,
}: ScannerViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  // Android rejects zoom and torch commands until the session is running.
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // From the back row, the code covers too few pixels of a preview-sized frame.
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      const payload = selectPayload(
        barcodes.flatMap(barcode => barcode.rawValue ?? []),
      );
      if (payload) {
        onCodeRead(payload);
      }
    },
    onError,
  });

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      zoom={isRunning ? Math.max(zoom, device.minZoom) : undefined}
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      // Android's default SurfaceView is not clipped to rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsRunning(true);
        onStarted({ hasTorch: device.hasTorch, maxZoom: device.maxZoom });
      }}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
