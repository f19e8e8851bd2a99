import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import InvalidFormNotice from './InvalidFormNotice';

/** An InvalidFormNotice bound to the errors of a react-hook-form form. */
export default function FormErrorsNotice<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const { errors } = useFormState({ control });
  return Object.keys(errors).length > 0 ? <InvalidFormNotice /> : null;
}
