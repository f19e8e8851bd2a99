import type { LogField } from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { LogFieldTexts } from '../../types/procedures';
import Notice from '../Notice';
import LogFieldInput from './LogFieldInput';

interface ProgramLogFieldsProps {
  definitions: readonly LogField[];
  texts: LogFieldTexts;
  onChange(texts: LogFieldTexts): void;
}

/** The program's fields, in the logger and in the coordinator's preview. */
export default function ProgramLogFields({
  definitions,
  texts,
  onChange,
}: ProgramLogFieldsProps): ReactElement | null {
  if (definitions.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="planned"
        icon="shield-account-outline"
        message="Leave out patient names, record numbers and other identifiers."
      />
      {definitions.map(field => (
        <LogFieldInput
          key={field.key}
          field={field}
          text={texts.get(field.key) ?? ''}
          onChange={text => onChange(new Map(texts).set(field.key, text))}
        />
      ))}
    </>
  );
}
