import type { ReactElement } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import type { SelectOption } from '../types/display';
import type { FieldProps } from './Field';
import PickerField from './PickerField';
import SelectSheet from './SelectSheet';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  placeholder?: string;
  isDisabled?: boolean;
  onChange(value: Value): void;
}

export default function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...pickerProps
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useDisclosure();

  function selectValue(nextValue: Value): void {
    sheet.close();
    onChange(nextValue);
  }

  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={options.find(option => option.value === value)?.label}
        icon="chevron-down"
        onPress={sheet.open}
      />
      <SelectSheet
        isVisible={sheet.isOpen}
        title={pickerProps.label}
        options={options}
        selectedValues={value ? [value] : []}
        onSelect={selectValue}
        onClose={sheet.close}
      />
    </>
  );
}
