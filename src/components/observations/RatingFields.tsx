import {
  MAX_OBSERVATION_COMMENT_LENGTH,
  type ObservationRating,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import Column from '../Column';
import Field from '../Field';
import { fieldStyles } from '../Field.styles';
import FormTextField from '../FormTextField';
import Touchable from '../Touchable';
import LevelLine from './LevelLine';

const QUESTION = 'How much supervision was needed?';

/** The level and the comment of the form in the enclosing FormProvider. */
export default function RatingFields({
  levels,
}: {
  levels: readonly string[];
}): ReactElement {
  const { control } = useFormContext<ObservationRating>();
  const { field, fieldState } = useController({ control, name: 'level' });
  return (
    <>
      <Field label={QUESTION} error={fieldState.error?.message}>
        <Column gap="sm" role="radiogroup" aria-label={QUESTION}>
          {levels.map((label, index) => {
            const level = index + 1;
            const isSelected = level === field.value;
            return (
              <Touchable
                key={level}
                role="radio"
                aria-checked={isSelected}
                aria-label={`Level ${level}: ${label}`}
                onPress={() => field.onChange(level)}
                style={[
                  fieldStyles.box,
                  fieldState.invalid && fieldStyles.invalidBox,
                  isSelected && styles.selectedOption,
                ]}
              >
                <LevelLine
                  level={level}
                  label={label}
                  isSelected={isSelected}
                />
              </Touchable>
            );
          })}
        </Column>
      </Field>
      <FormTextField
        control={control}
        name="comment"
        label="Comment (optional)"
        placeholder="What went well, and what to try next"
        hint="Leave out patient identifiers."
        maxLength={MAX_OBSERVATION_COMMENT_LENGTH}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  selectedOption: {
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
});
