import {
  MAX_EVALUATION_ANSWER_LENGTH,
  type EvaluationAnswer,
  type EvaluationQuestion,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { formatAnswer } from '../../services/evaluations/evaluationText';
import Field from '../Field';
import TextField from '../TextField';
import ScaleInput from './ScaleInput';
import YesNoInput from './YesNoInput';

interface AnswerInputProps {
  question: EvaluationQuestion;
  answer: EvaluationAnswer | undefined;
  /** Marks a scale that has no answer. */
  showsErrors: boolean;
  onChange(answer: EvaluationAnswer | undefined): void;
}

export default function AnswerInput({
  question,
  answer,
  showsErrors,
  onChange,
}: AnswerInputProps): ReactElement {
  const isAnswered = answer !== undefined;
  switch (question.kind) {
    case 'scale':
      return (
        <Field
          label={
            isAnswered
              ? formatAnswer(question, answer)
              : `From 1 (lowest) to ${question.scaleMax}`
          }
          error={showsErrors && !isAnswered ? 'Choose a rating.' : undefined}
        >
          <ScaleInput
            question={question}
            value={typeof answer === 'number' ? answer : undefined}
            onChange={onChange}
          />
        </Field>
      );
    case 'yesno':
      return (
        <Field label="Optional">
          <YesNoInput
            label={question.text}
            value={typeof answer === 'boolean' ? answer : undefined}
            onChange={onChange}
          />
        </Field>
      );
    case 'text':
      return (
        <TextField
          label="Optional"
          aria-label={question.text}
          hint="Leave out patient identifiers."
          multiline
          maxLength={MAX_EVALUATION_ANSWER_LENGTH}
          value={typeof answer === 'string' ? answer : ''}
          onChangeText={onChange}
        />
      );
  }
}
