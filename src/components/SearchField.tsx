import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  MAX_FONT_SCALE,
  colors,
  sizes,
  spacing,
  typography,
} from '../config/theme';
import { fieldStyles } from './Field.styles';
import Icon from './Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export default function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[typography.input, fieldStyles.box, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color={colors.muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.card, pointerEvents: 'none' },
});
