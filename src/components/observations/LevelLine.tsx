import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../config/theme';
import AppText from '../AppText';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';

const NUMBER_SIZE = 28;

interface LevelLineProps {
  level: number;
  label: string;
  isSelected: boolean;
}

/** One level of a scale: its number and its description. */
export default function LevelLine({
  level,
  label,
  isSelected,
}: LevelLineProps): ReactElement {
  return (
    <Row gap="md">
      <View style={[styles.number, isSelected && styles.selectedNumber]}>
        <AppText
          variant="label"
          color={isSelected ? colors.onBrand : colors.secondary}
        >
          {level}
        </AppText>
      </View>
      <Column isFlexible>
        <AppText variant={isSelected ? 'rowTitle' : 'body'}>{label}</AppText>
      </Column>
      {isSelected && <Icon name="check" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.neutral.fill,
  },
  selectedNumber: { backgroundColor: colors.brand },
});
