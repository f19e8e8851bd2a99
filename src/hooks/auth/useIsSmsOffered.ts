import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

/** Asks the server at once, and again whenever connectivity changes. */
export function useIsSmsOffered(): boolean {
  const { apiClient, connectivity } = useServices();
  const [isOffered, setIsOffered] = useState(false);

  useEffect(() => {
    async function loadSignInMethods(): Promise<void> {
      try {
        const { passcodeChannels } = await apiClient.auth.getSignInMethods();
        setIsOffered(passcodeChannels.includes('sms'));
      } catch {
        // Email is always offered, and its own request reports an outage.
      }
    }
    return connectivity.subscribe(loadSignInMethods);
  }, [apiClient, connectivity]);

  return isOffered;
}
