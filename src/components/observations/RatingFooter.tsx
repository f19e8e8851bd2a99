import type { AttestedRating } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import ScreenFooter from '../ScreenFooter';

const FIELD_LABELS: [keyof AttestedRating, string][] = [
  ['level', 'level'],
  ['comment', 'comment'],
  ['supervisorName', 'your name'],
  ['attested', 'attestation'],
];

/** Names the invalid fields, which may be scrolled out of view on a small phone. */
export default function RatingFooter({
  submit,
}: {
  submit: AsyncAction;
}): ReactElement {
  const { errors } = useFormState<AttestedRating>();
  const invalidLabels = FIELD_LABELS.filter(([name]) => errors[name]).map(
    ([, label]) => label,
  );

  function submitRating(): void {
    Keyboard.dismiss();
    submit.run();
  }

  return (
    <ScreenFooter>
      {invalidLabels.length > 0 && (
        <Notice
          tone="problem"
          message={`Please check: ${invalidLabels.join(', ')}.`}
        />
      )}
      <ErrorNotice error={submit.error} />
      <Button
        label="Submit rating"
        isLoading={submit.isPending}
        onPress={submitRating}
      />
    </ScreenFooter>
  );
}
