import type { ReactElement } from 'react';
import Notice from './Notice';

/** Goes below the card of a record that was changed while its form was open. */
export default function LatestVersionNotice(): ReactElement {
  return (
    <Notice
      tone="planned"
      message="The card above shows the latest version. Saving replaces it."
    />
  );
}
