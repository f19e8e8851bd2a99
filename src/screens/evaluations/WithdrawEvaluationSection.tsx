import type { Evaluation } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import { useWithdrawEvaluation } from '../../hooks/evaluations/useWithdrawEvaluation';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { useDisclosure } from '../../hooks/useDisclosure';

interface WithdrawEvaluationSectionProps {
  evaluation: Evaluation;
  isDisabled: boolean;
  discardGuard: DiscardGuard;
}

export default function WithdrawEvaluationSection({
  evaluation,
  isDisabled,
  discardGuard,
}: WithdrawEvaluationSectionProps): ReactElement {
  const dialog = useDisclosure();
  const withdraw = useWithdrawEvaluation(evaluation, discardGuard);
  return (
    <>
      <Button
        label="Delete this evaluation"
        icon="trash-can-outline"
        variant="dangerOutline"
        isCompact
        isDisabled={isDisabled}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isVisible={dialog.isOpen}
        icon="trash-can-outline"
        title="Delete this evaluation?"
        message="It leaves your To do list, and your draft is deleted."
        confirmLabel="Delete"
        isDestructive
        isLoading={withdraw.isPending}
        onConfirm={withdraw.run}
        onCancel={dialog.close}
      >
        <ErrorNotice error={withdraw.error} />
      </ConfirmDialog>
    </>
  );
}
