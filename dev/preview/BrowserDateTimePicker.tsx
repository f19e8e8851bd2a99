import { useState, type CSSProperties, type ReactElement } from 'react';
import BottomSheet from '../../src/components/BottomSheet';
import Button from '../../src/components/Button';
import { colors, radii, spacing, typography } from '../../src/config/theme';
import type { DateTimePickerProps } from '../../src/services/device/dateTimePicker';

export default function BrowserDateTimePicker({
  mode,
  title,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [input, setInput] = useState({ value, isValid: true });
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={!input.isValid}
          onPress={() => onConfirm(input.value)}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        required
        min={minDate}
        max={maxDate}
        value={input.value}
        onChange={({ target }) =>
          setInput({ value: target.value, isValid: target.validity.valid })
        }
        style={inputStyle}
      />
    </BottomSheet>
  );
}

const inputStyle: CSSProperties = {
  ...typography.input,
  padding: spacing.card,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.field,
};
