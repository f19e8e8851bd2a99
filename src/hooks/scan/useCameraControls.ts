import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import type {
  CameraCapabilities,
  ScannerViewProps,
} from '../../services/device/scanServices';

const ZOOM_LEVELS = [1, 2, 4, 8];

export interface CameraControls {
  /** False while another screen or another app is in front. */
  isActive: boolean;
  /** Changes on restart; use it as the key of the camera view. */
  restartCount: number;
  viewProps: Omit<ScannerViewProps, 'onCodeRead'>;
  zoomLevels: number[];
  hasTorch: boolean;
  hasError: boolean;
  setZoom(zoom: number): void;
  toggleTorch(): void;
  restartCamera(): void;
}

export function useCameraControls(): CameraControls {
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const [capabilities, setCapabilities] = useState<CameraCapabilities>({
    hasTorch: false,
    maxZoom: 1,
  });
  const [zoom, setZoom] = useState(1);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasError, setHasError] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  return {
    isActive: isScreenFocused && isAppInForeground,
    restartCount,
    viewProps: {
      zoom,
      isTorchOn,
      onStarted: setCapabilities,
      onError: () => setHasError(true),
    },
    zoomLevels: ZOOM_LEVELS.filter(level => level <= capabilities.maxZoom),
    hasTorch: capabilities.hasTorch,
    hasError,
    setZoom,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera() {
      setHasError(false);
      setRestartCount(restartCount + 1);
    },
  };
}
