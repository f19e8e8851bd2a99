import type { PropsWithChildren, ReactElement } from 'react';
import type { Tone } from '../config/theme';
import type { IconName } from '../types/display';
import AppText from './AppText';
import Column from './Column';
import IconBox from './IconBox';
import Row from './Row';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The heading of a card. `children`, such as a pill, go on the right. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  children,
}: ListRowProps): ReactElement {
  return (
    <Row gap="md">
      {icon && <IconBox icon={icon} tone={tone} />}
      <Column isFlexible>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Column>
      {children}
    </Row>
  );
}
