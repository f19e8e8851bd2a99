import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, tones, type Tone } from '../config/theme';
import type { IconName } from '../types/display';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import IconBox from './IconBox';

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  figure: string;
  caption: string;
  onPress?(): void;
}

export default function FigureCard({
  icon,
  tone,
  figure,
  caption,
  onPress,
}: FigureCardProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      style={[styles.card, { borderTopColor: tones[tone].text }]}
    >
      <IconBox icon={icon} tone={tone} />
      <Column style={styles.text}>
        <AppText variant="figure">{figure}</AppText>
        <AppText variant="caption">{caption}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.md,
    borderTopWidth: 3,
  },
  // On a narrow phone the text wraps below the icon.
  text: { flexGrow: 1, flexBasis: 96 },
});
