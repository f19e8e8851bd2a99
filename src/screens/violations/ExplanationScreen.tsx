import { zodResolver } from '@hookform/resolvers/zod';
import { isSameViolation, violationExplanationSchema } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import ViolationCard from '../../components/hours/ViolationCard';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import { useExplanation } from '../../hooks/hours/useExplanation';
import { useHours } from '../../hooks/hours/useHours';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmitAndLeave } from '../../hooks/forms/useSubmitAndLeave';
import FailedItemNotice from '../settings/FailedItemNotice';

export default function ExplanationScreen(): ReactElement {
  const key = useRouteParams<'ViolationExplanation'>();
  const { violations, storedViolations } = useHours();
  const violation = violations.find(candidate =>
    isSameViolation(candidate, key),
  );
  const explanation = useExplanation(key, storedViolations);
  const form = useForm({
    defaultValues: { text: explanation.text },
    resolver: zodResolver(violationExplanationSchema.pick({ text: true })),
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const submitAndLeave = useSubmitAndLeave(discardGuard);
  const save = useAsyncAction(() =>
    form.handleSubmit(({ text }) =>
      submitAndLeave({
        requests: [explanation.buildSaveRequest(text)],
        sentMessage: text ? 'Explanation saved' : 'Explanation removed',
      }),
    )(),
  );

  return (
    <Screen title="Explanation">
      <ScrollBody>
        {explanation.failedItem && (
          <FailedItemNotice
            item={explanation.failedItem}
            onResolved={() => discardGuard.leaveScreen()}
          />
        )}
        <FormTextField
          control={form.control}
          name="text"
          label="What happened?"
          hint="Your coordinator can read this. Leave out patient identifiers."
          multiline
          autoFocus
        />
        {violation && <ViolationCard violation={violation} />}
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={save.error} />
        <Button label="Save" isLoading={save.isPending} onPress={save.run} />
      </ScreenFooter>
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
