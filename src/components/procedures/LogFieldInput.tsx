import { MAX_LOG_TEXT_LENGTH, type LogField } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { parseFieldText } from '../../services/procedures/logDraft';
import Button from '../Button';
import Column from '../Column';
import DateTimeField from '../DateTimeField';
import Row from '../Row';
import TextField from '../TextField';
import LogChoiceField from './LogChoiceField';

const MAX_NUMBER_LENGTH = 15;

interface LogFieldInputProps {
  field: LogField;
  text: string;
  onChange(text: string): void;
}

export default function LogFieldInput({
  field,
  text,
  onChange,
}: LogFieldInputProps): ReactElement {
  const label = field.required ? field.label : `${field.label} (optional)`;
  const { answer, error } = parseFieldText(field, text);

  if (field.type === 'text' || field.type === 'number') {
    const isNumber = field.type === 'number';
    return (
      <TextField
        label={label}
        error={error}
        value={text}
        inputMode={isNumber ? 'decimal' : 'text'}
        enterKeyHint="done"
        maxLength={isNumber ? MAX_NUMBER_LENGTH : MAX_LOG_TEXT_LENGTH}
        onChangeText={onChange}
      />
    );
  }
  return (
    <Column>
      {field.type === 'select' ? (
        <LogChoiceField
          label={label}
          error={error}
          options={field.options}
          value={text}
          onChange={onChange}
        />
      ) : (
        <DateTimeField
          label={label}
          error={error}
          mode="date"
          value={answer?.toString()}
          onChange={onChange}
        />
      )}
      {!field.required && text !== '' && (
        <Row>
          <Button
            label="Clear"
            accessibilityLabel={`Clear ${field.label}`}
            variant="text"
            isCompact
            onPress={() => onChange('')}
          />
        </Row>
      )}
    </Column>
  );
}
