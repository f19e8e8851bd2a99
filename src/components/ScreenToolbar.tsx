import type { PropsWithChildren, ReactElement } from 'react';
import { useContentPadding } from '../hooks/useContentPadding';
import Column from './Column';

/** Holds tabs and filters above a body, so that they stay while it loads or fails. */
export default function ScreenToolbar({
  children,
}: PropsWithChildren): ReactElement {
  const { paddingTop, paddingHorizontal } = useContentPadding();
  return (
    <Column gap="sm" style={{ paddingTop, paddingHorizontal }}>
      {children}
    </Column>
  );
}
