import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import AppText from '../AppText';
import Checkbox from '../Checkbox';
import Column from '../Column';

export default function RetiredField<Values extends FieldValues, Output>(
  controllerProps: UseControllerProps<Values, FieldPath<Values>, Output>,
): ReactElement {
  const { field } = useController(controllerProps);
  return (
    <Column>
      <Checkbox
        label="Retired"
        isChecked={field.value}
        onChange={field.onChange}
      />
      <AppText variant="caption">
        Once retired, it can no longer be chosen. Existing records keep it, and
        you can restore it here.
      </AppText>
    </Column>
  );
}
