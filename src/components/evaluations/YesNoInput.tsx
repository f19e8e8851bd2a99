import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import RadioGroup from 'react-native-radio-buttons-group';
import { colors, radii, sizes, spacing, typography } from '../../config/theme';
import Button from '../Button';
import Row from '../Row';

const OPTIONS = [
  { id: 'true', label: 'Yes' },
  { id: 'false', label: 'No' },
];

interface YesNoInputProps {
  label: string;
  value: boolean | undefined;
  onChange(value: boolean | undefined): void;
}

export default function YesNoInput({
  label,
  value,
  onChange,
}: YesNoInputProps): ReactElement {
  const selectedId = value?.toString();
  return (
    <Row isWrapping>
      <RadioGroup
        accessibilityLabel={label}
        layout="row"
        radioButtons={OPTIONS.map(option => ({
          ...option,
          color: colors.brand,
          size: 20,
          containerStyle: [
            styles.option,
            option.id === selectedId && styles.selectedOption,
          ],
        }))}
        selectedId={selectedId}
        onPress={id => onChange(id === 'true')}
        containerStyle={styles.group}
        labelStyle={typography.input}
      />
      {value !== undefined && (
        <Button
          label="Clear"
          accessibilityLabel={`Clear: ${label}`}
          variant="text"
          isCompact
          onPress={() => onChange(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: sizes.touchTarget,
    marginHorizontal: 0,
    marginVertical: 0,
    paddingHorizontal: spacing.card,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  selectedOption: {
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
});
