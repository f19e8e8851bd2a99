import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, colors, typography } from '../config/theme';
import Field, { type FieldProps } from './Field';
import { fieldStyles } from './Field.styles';

export type TextFieldProps = FieldProps & TextInputProps;

export default function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={[
          typography.input,
          fieldStyles.box,
          error !== undefined && fieldStyles.invalidBox,
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
