import { MAX_EPA_LEVELS, MIN_EPA_LEVELS } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import type {
  EpaFormInput,
  EpaFormOutput,
} from '../../services/observations/epaForm';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Column from '../Column';
import FormTextField from '../FormTextField';
import RemoveButton from '../RemoveButton';
import Row from '../Row';

interface EpaLevelFieldsProps {
  control: Control<EpaFormInput, unknown, EpaFormOutput>;
}

export default function EpaLevelFields({
  control,
}: EpaLevelFieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'levels' });
  const levels = useWatch({ control, name: 'levels' });
  return (
    <Card>
      <AppText variant="caption">
        Levels run from the most supervision to the least. Existing observations
        keep the levels they were made with.
      </AppText>
      {fields.map((field, index) => (
        <Row key={field.id}>
          <Column isFlexible>
            <FormTextField
              control={control}
              name={`levels.${index}.label`}
              label={`Level ${index + 1}`}
              multiline
              submitBehavior="blurAndSubmit"
              style={styles.input}
            />
          </Column>
          <View style={styles.removeButton}>
            <RemoveButton
              itemLabel={`level ${index + 1}`}
              itemText={levels[index]?.label ?? ''}
              isDisabled={fields.length <= MIN_EPA_LEVELS}
              onRemove={() => remove(index)}
            />
          </View>
        </Row>
      ))}
      <Button
        label="Add a level"
        icon="plus"
        variant="text"
        isCompact
        isDisabled={fields.length >= MAX_EPA_LEVELS}
        onPress={() => append({ label: '' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.field },
  // Offsets the field's label, so that the button lines up with the input.
  removeButton: { paddingTop: spacing.xl },
});
