import type { ReactElement } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import { useServices } from '../hooks/useServices';
import type { DateTimePickerProps } from '../services/device/dateTimePicker';
import { toDeviceLocal } from '../services/deviceTime';
import { formatLongDate } from '../services/format';
import type { FieldProps } from './Field';
import PickerField from './PickerField';

interface DateTimeFieldProps
  extends
    FieldProps,
    Pick<DateTimePickerProps, 'mode' | 'minDate' | 'maxDate'> {
  /** YYYY-MM-DD in date mode and HH:mm in time mode. */
  value: string | undefined;
  formatDate?(date: string): string;
  onChange(value: string): void;
}

export default function DateTimeField({
  mode,
  value,
  minDate,
  maxDate,
  formatDate = formatLongDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const picker = useDisclosure();

  function confirmValue(nextValue: string): void {
    picker.close();
    onChange(nextValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value && mode === 'date' ? formatDate(value) : value}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value ?? toDeviceLocal(new Date())[mode]}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmValue}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
