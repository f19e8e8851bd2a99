import type { PropsWithChildren, ReactElement } from 'react';
import AppText from './AppText';
import Column from './Column';

export default function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
