import type { ReactElement } from 'react';
import Button from '../Button';
import RadioOptions from '../RadioOptions';
import Row from '../Row';

const OPTIONS = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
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
  return (
    <Row isWrapping>
      <RadioOptions
        label={label}
        options={OPTIONS}
        value={value?.toString()}
        onChange={option => onChange(option === 'true')}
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
