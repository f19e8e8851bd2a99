import { EVALUATION_SCALE_MAX } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { EvaluationFormControl } from '../../hooks/evaluations/useEvaluationFormEditor';
import { QUESTION_KIND_OPTIONS } from '../../types/evaluations';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import FormTextField from '../FormTextField';
import IconButton from '../IconButton';
import RemoveButton from '../RemoveButton';
import Row from '../Row';
import SelectField from '../SelectField';

const SCALE_OPTIONS = Array.from(
  { length: EVALUATION_SCALE_MAX.max - EVALUATION_SCALE_MAX.min + 1 },
  (_, index) => {
    const value = String(EVALUATION_SCALE_MAX.min + index);
    return { value, label: `1 to ${value}` };
  },
);

interface QuestionEditorProps {
  control: EvaluationFormControl;
  index: number;
  isLast: boolean;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}

export default function QuestionEditor({
  control,
  index,
  isLast,
  onMove,
  onRemove,
}: QuestionEditorProps): ReactElement {
  const kind = useController({
    control,
    name: `questions.${index}.kind`,
  }).field;
  const scaleMax = useController({
    control,
    name: `questions.${index}.scaleMax`,
  }).field;
  const text = useWatch({ control, name: `questions.${index}.text` });
  const label = `Question ${index + 1}`;
  return (
    <Card testID={`question-${index + 1}`}>
      <FormTextField
        control={control}
        name={`questions.${index}.text`}
        label={label}
        multiline
        submitBehavior="blurAndSubmit"
        style={styles.text}
      />
      <ChipGroup
        label={`${label}: answer type`}
        options={QUESTION_KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'scale' && (
        <SelectField
          label="Range"
          options={SCALE_OPTIONS}
          value={String(scaleMax.value)}
          onChange={value => scaleMax.onChange(Number(value))}
        />
      )}
      <Row isSpread>
        <Row>
          <IconButton
            icon="arrow-up"
            label={`Move up: ${label}`}
            isDisabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move down: ${label}`}
            isDisabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
        </Row>
        <RemoveButton
          itemLabel={`question ${index + 1}`}
          itemText={text}
          onRemove={() => onRemove(index)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 72 },
});
