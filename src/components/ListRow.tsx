import type { PropsWithChildren, ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, spacing, type Tone } from '../config/theme';
import type { IconName } from '../types/display';
import AppText from './AppText';
import Column from './Column';
import IconBox from './IconBox';
import Row from './Row';

// With less room than this, `children` move to a second line.
const MIN_TEXT_WIDTH = 104;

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
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return (
    <Row gap="md" isWrapping style={styles.row}>
      {icon && <IconBox icon={icon} tone={tone} />}
      <Column isFlexible style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
});
