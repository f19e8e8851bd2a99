import type { ReactElement } from 'react';
import DevicesSection from '../auth/DevicesSection';
import PasskeysSection from '../auth/PasskeysSection';

export default function SecuritySection(): ReactElement {
  return (
    <>
      <PasskeysSection />
      <DevicesSection />
    </>
  );
}
