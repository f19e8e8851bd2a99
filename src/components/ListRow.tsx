import type { PropsWithChildren, ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, spacing, type Tone } from '../config/theme';
import type { IconName } from '../types/display';
import AppText from './AppText';
import Column from './Column';
import IconBox from './IconBox';
import Row from './Row';

const MIN_TEXT_WIDTH = 104;
// The width beside the icon of a card on a 320 pt screen.
const MAX_RESERVED_WIDTH = 216;
const MEAN_TITLE_CHARACTER_WIDTH = 8;

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

/** With less room than this, `children` move to a second line. */
function getMinTextWidth(title: string): number {
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const wordWidths = title
    .split(/[\s-]/)
    .map(word => word.length * MEAN_TITLE_CHARACTER_WIDTH);
  return Math.min(
    Math.max(MIN_TEXT_WIDTH * fontScale, ...wordWidths),
    MAX_RESERVED_WIDTH,
  );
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
    <Row gap="md" isWrapping style={styles.row}>
      {icon && <IconBox icon={icon} tone={tone} />}
      <Column isFlexible style={{ minWidth: getMinTextWidth(title) }}>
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
