import type { ReactElement } from 'react';
import Field, { type FieldProps } from '../Field';
import RadioOptions from '../RadioOptions';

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
  return (
    <Field {...fieldProps}>
      <RadioOptions
        label={fieldProps.label}
        options={options.map(option => ({ value: option, label: option }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
