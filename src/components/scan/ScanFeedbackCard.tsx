import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../config/theme';
import {
  SCAN_STATUS_DISPLAY,
  type ScanFeedback,
} from '../../types/conferences';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

export default function ScanFeedbackCard({
  status,
  title,
  detail,
}: ScanFeedback): ReactElement {
  const { icon, tone } = SCAN_STATUS_DISPLAY[status];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} size={56} color={tones[tone].text} />
      </View>
      <AppText variant="figure" role="heading" isCentered>
        {title}
      </AppText>
      {detail ? <AppText isCentered>{detail}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xl,
  },
  iconCircle: { padding: spacing.xl, borderRadius: radii.round },
});
