import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useSetupStepAction } from '../../hooks/useSetupStepAction';

const MESSAGES = {
  locations: 'Your program has no locations yet.',
  trainees: 'Your program has no residents or fellows yet.',
  faculty: 'Your program has no active faculty.',
  forms: 'Your program has no forms yet.',
};

/** For a form whose picker is empty until `step` of the set-up is done. */
export default function MissingSetupNotice({
  step,
}: {
  step: keyof typeof MESSAGES;
}): ReactElement {
  const action = useSetupStepAction(step);
  return (
    <Notice tone="pending" message={MESSAGES[step]}>
      <Button {...action} variant="secondary" isCompact />
    </Notice>
  );
}
