import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../services/errors';
import Notice from './Notice';

/** Shows why an action failed; renders nothing without an error. */
export default function ErrorNotice({
  error,
  children,
}: PropsWithChildren<{ error: Error | null }>): ReactElement | null {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
    }
  }, [error]);

  return (
    error && (
      <Notice tone="problem" message={getErrorMessage(error)}>
        {children}
      </Notice>
    )
  );
}
