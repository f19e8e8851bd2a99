import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../config/theme';
import type { StatusDisplay } from '../types/display';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

interface StatusPillProps extends StatusDisplay {
  numberOfLines?: number;
}

export default function StatusPill({
  label,
  tone,
  icon,
  numberOfLines,
}: StatusPillProps): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="badge" color={text} numberOfLines={numberOfLines}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
