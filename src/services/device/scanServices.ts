import type { ComponentType } from 'react';

/** `unavailable` means that the device has no rear camera. */
export type CameraAccess =
  'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface CameraCapabilities {
  hasTorch: boolean;
  maxZoom: number;
}

/** A camera view that fills its parent and runs for as long as it is mounted. */
export interface ScannerViewProps {
  isTorchOn: boolean;
  zoom: number;
  onStarted(capabilities: CameraCapabilities): void;
  /** Called for every frame that shows a QR code. */
  onCodeRead(payload: string): void;
  onError(error: Error): void;
}

export interface ScanServices {
  ScannerView: ComponentType<ScannerViewProps>;
  getCameraAccess(): Promise<CameraAccess>;
  /** Shows the system's prompt, and resolves when it is closed. */
  requestCameraAccess(): Promise<unknown>;
  openCameraSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  shareUrl(url: string): Promise<unknown>;
}
