import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import RadioGroup from 'react-native-radio-buttons-group';
import { colors, sizes, spacing, typography } from '../../config/theme';
import Field, { type FieldProps } from '../Field';
import { fieldStyles } from '../Field.styles';

interface LogChoiceFieldProps extends FieldProps {
  options: readonly string[];
  value: string;
  onChange(value: string): void;
}

export default function LogChoiceField({
  options,
  value,
  onChange,
  ...fieldProps
}: LogChoiceFieldProps): ReactElement {
  const radioButtons = options.map(option => ({
    id: option,
    label: option,
    color: colors.brand,
    containerStyle: styles.option,
  }));
  return (
    <Field {...fieldProps}>
      <RadioGroup
        accessibilityLabel={fieldProps.label}
        layout="row"
        radioButtons={radioButtons}
        selectedId={value}
        onPress={onChange}
        containerStyle={[fieldStyles.box, styles.group]}
        labelStyle={styles.label}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  group: {
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  option: {
    minHeight: sizes.touchTarget,
    minWidth: '45%',
    maxWidth: '100%',
    marginHorizontal: 0,
    marginVertical: 0,
  },
  label: { ...typography.input, flexShrink: 1 },
});
