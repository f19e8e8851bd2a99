import type { ReactElement } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import type { SelectOption } from '../types/display';
import Button from './Button';
import ButtonRow from './ButtonRow';
import type { FieldProps } from './Field';
import PickerField from './PickerField';
import SelectSheet from './SelectSheet';

const MAX_LISTED_LABELS = 3;

interface MultiSelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

function summarizeLabels(labels: readonly string[]): string | undefined {
  if (labels.length === 0) {
    return undefined;
  }
  return labels.length <= MAX_LISTED_LABELS
    ? labels.join(', ')
    : `${labels.length} selected`;
}

export default function MultiSelectField<Value extends string>({
  options,
  values,
  onChange,
  ...fieldProps
}: MultiSelectFieldProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOptions = options.filter(option =>
    values.includes(option.value),
  );
  const areAllSelected = selectedOptions.length === options.length;

  function toggleValue(value: Value): void {
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={summarizeLabels(selectedOptions.map(option => option.label))}
        icon="chevron-down"
        onPress={sheet.open}
      />
      <SelectSheet
        isVisible={sheet.isOpen}
        title={fieldProps.label}
        options={options}
        optionRole="checkbox"
        selectedValues={values}
        onSelect={toggleValue}
        onClose={sheet.close}
        footer={
          <ButtonRow>
            <Button
              label={areAllSelected ? 'Clear' : 'Select all'}
              variant="secondary"
              onPress={() =>
                onChange(
                  areAllSelected ? [] : options.map(option => option.value),
                )
              }
            />
            <Button label="Done" onPress={sheet.close} />
          </ButtonRow>
        }
      />
    </>
  );
}
