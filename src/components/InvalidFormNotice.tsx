import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Notice from './Notice';

const MESSAGE = 'A field above needs your attention.';

/** For the footer of a long form, whose field errors may be out of view. */
export default function InvalidFormNotice(): ReactElement {
  // VoiceOver has no live regions, so it does not read the field errors.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGE);
  }, []);
  return <Notice tone="problem" message={MESSAGE} />;
}
