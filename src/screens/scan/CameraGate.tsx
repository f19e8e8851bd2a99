import type { PropsWithChildren, ReactNode } from 'react';
import type { EmptyStateProps } from '../../components/EmptyState';
import MessageBody from '../../components/MessageBody';
import LoadFallback from '../../components/LoadFallback';
import ScrollBody from '../../components/ScrollBody';
import { useCameraAccess } from '../../hooks/scan/useCameraAccess';
import type { CameraAccess } from '../../services/device/scanServices';

const EXPLANATIONS: Record<
  Exclude<CameraAccess, 'granted'>,
  EmptyStateProps
> = {
  undetermined: {
    icon: 'camera-outline',
    title: 'Scanning uses the camera',
    message:
      'Your phone will ask for permission. Wardtally only reads the conference’s code and saves no pictures.',
  },
  denied: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message:
      'Wardtally needs the camera to read the conference’s code and record your attendance. Allow it in your phone’s settings, then come back.',
  },
  unavailable: {
    icon: 'camera-off-outline',
    title: 'No camera found',
    message:
      'This device has no rear camera. Scan with another device, or ask your coordinator to mark you present.',
  },
};

/** Renders `children` once the camera can be used, and until then says why not. */
export default function CameraGate({ children }: PropsWithChildren): ReactNode {
  const { access, loadState, openSettings } = useCameraAccess();
  if (!access) {
    return <LoadFallback loadState={loadState} />;
  }
  if (access === 'granted') {
    return children;
  }
  const settingsAction = { label: 'Open settings', onPress: openSettings };
  return (
    <ScrollBody>
      <MessageBody
        {...EXPLANATIONS[access]}
        action={access === 'denied' ? settingsAction : undefined}
      />
    </ScrollBody>
  );
}
