import type { AttestedRating } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import Checkbox from '../Checkbox';
import Field from '../Field';
import FormTextField from '../FormTextField';

/** The typed name and the tick of the form in the enclosing FormProvider. */
export default function AttestationFields(): ReactElement {
  const { control } = useFormContext<AttestedRating>();
  const { field, fieldState } = useController({ control, name: 'attested' });
  return (
    <>
      <FormTextField
        control={control}
        name="supervisorName"
        label="Your name"
        autoCapitalize="words"
        // Autofill would offer the name of the trainee, who owns the phone.
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field label="Attestation" error={fieldState.error?.message}>
        <Checkbox
          label="I observed this myself, and this rating is mine and final."
          isChecked={field.value}
          onChange={field.onChange}
        />
      </Field>
    </>
  );
}
