import type { ReactElement } from 'react';
import Notice from './Notice';

/** For the footer of a long form, whose field errors may be out of view. */
export default function InvalidFormNotice(): ReactElement {
  return (
    <Notice tone="problem" message="A field above needs your attention." />
  );
}
