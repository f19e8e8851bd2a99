import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** If the system refuses the wake lock, the screen only sleeps as usual. */
function ignoreWakeLockError(): void {}

export function keepScreenAwake(): () => void {
  activateKeepAwakeAsync().catch(ignoreWakeLockError);
  return () => {
    deactivateKeepAwake().catch(ignoreWakeLockError);
  };
}
