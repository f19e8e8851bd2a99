import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../config/theme';
import type { IconName } from '../types/display';
import Icon from './Icon';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
}

export default function IconBox({
  icon,
  tone = 'brand',
}: IconBoxProps): ReactElement {
  return (
    <View style={[styles.box, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.iconBox,
    height: sizes.iconBox,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
