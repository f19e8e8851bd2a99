import { useEffect, useEffectEvent, useState } from 'react';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import type { CameraAccess } from '../../services/device/scanServices';
import { showErrorToast } from '../../services/toast';
import type { LoadState } from '../../types/loadState';
import { useApiQuery } from '../useApiQuery';
import { useServices } from '../useServices';

export interface CameraAccessState {
  /** Undefined until read from the device. */
  access: CameraAccess | undefined;
  loadState: LoadState;
  openSettings(): void;
}

/** Requests the permission if needed, and reads it again on each foreground. */
export function useCameraAccess(): CameraAccessState {
  const services = useServices();
  const [hasRequested, setHasRequested] = useState(false);
  const query = useApiQuery({
    ...MEMORY_ONLY,
    queryKey: ['cameraAccess'],
    queryFn: () => services.getCameraAccess(),
    gcTime: 0,
    refetchOnWindowFocus: 'always',
  });
  const isUndetermined = query.data === 'undetermined';

  const requestAccess = useEffectEvent(async () => {
    await services.requestCameraAccess().catch(showErrorToast);
    await query.reload();
    setHasRequested(true);
  });
  useEffect(() => {
    if (isUndetermined) {
      requestAccess();
    }
  }, [isUndetermined]);

  return {
    // After a first refusal, Android still reports the permission as undetermined.
    access: isUndetermined && hasRequested ? 'denied' : query.data,
    loadState: query,
    openSettings: () => services.openCameraSettings().catch(showErrorToast),
  };
}
