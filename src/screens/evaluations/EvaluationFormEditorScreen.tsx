import {
  EVALUATION_ROLES,
  isPooledEvaluation,
  MAX_EVALUATION_QUESTIONS,
  type EvaluationForm,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ChipGroup from '../../components/ChipGroup';
import ConfirmDialog from '../../components/ConfirmDialog';
import DetailRow from '../../components/DetailRow';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import QuestionEditor from '../../components/evaluations/QuestionEditor';
import Field from '../../components/Field';
import FormErrorsNotice from '../../components/FormErrorsNotice';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import { useEvaluationFormEditor } from '../../hooks/evaluations/useEvaluationFormEditor';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { AUDIENCE_LABELS } from '../../types/evaluations';

const AUDIENCE_OPTIONS = EVALUATION_ROLES.map(value => ({
  value,
  label: AUDIENCE_LABELS[value],
}));

function describeEditEffect(form: EvaluationForm): string {
  const effect = 'Evaluations that are already assigned keep their questions.';
  return isPooledEvaluation(form)
    ? `${effect} Answers to changed questions are pooled apart from earlier answers.`
    : effect;
}

export default function EvaluationFormEditorScreen(): ReactElement {
  const params = useRouteParams<'EvaluationFormEditor'>();
  const editor = useEvaluationFormEditor(params);
  const { control, questions, savedForm } = editor;
  const retireDialog = useDisclosure();

  function retireForm(): void {
    retireDialog.close();
    editor.changeStatus('retire');
  }

  return (
    <Screen title={savedForm ? 'Edit form' : 'New form'}>
      <ScrollBody>
        {savedForm && (
          <Notice tone="planned" message={describeEditEffect(savedForm)} />
        )}
        <FormTextField control={control} name="name" label="Name" />
        {savedForm ? (
          <DetailRow
            label="About"
            value={AUDIENCE_LABELS[savedForm.audience]}
          />
        ) : (
          <Field label="Who is it about?" hint="This cannot be changed later.">
            <Controller
              control={control}
              name="audience"
              render={({ field }) => (
                <ChipGroup
                  label="Who is it about?"
                  options={AUDIENCE_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Field>
        )}
        {questions.fields.map((field, index) => (
          <QuestionEditor
            key={field.id}
            control={control}
            index={index}
            isLast={index === questions.fields.length - 1}
            onMove={questions.move}
            onRemove={questions.remove}
          />
        ))}
        <Button
          label="Add question"
          icon="plus"
          variant="secondary"
          isDisabled={questions.fields.length >= MAX_EVALUATION_QUESTIONS}
          onPress={editor.addQuestion}
        />
      </ScrollBody>
      <ScreenFooter>
        {editor.questionListError ? (
          <Notice tone="problem" message={editor.questionListError} />
        ) : (
          <FormErrorsNotice control={control} />
        )}
        <ErrorNotice error={editor.error}>
          {editor.loadLatest && (
            <Button
              label="Replace my edits with the latest version"
              variant="secondary"
              isCompact
              onPress={editor.loadLatest}
            />
          )}
        </ErrorNotice>
        <ButtonRow>
          {savedForm && (
            <Button
              label={savedForm.retiredAt ? 'Restore' : 'Retire'}
              variant={savedForm.retiredAt ? 'secondary' : 'dangerOutline'}
              isDisabled={editor.isDirty || editor.isPending}
              onPress={
                savedForm.retiredAt
                  ? () => editor.changeStatus('restore')
                  : retireDialog.open
              }
            />
          )}
          <Button
            label="Save form"
            isLoading={editor.isPending}
            onPress={editor.saveForm}
          />
        </ButtonRow>
      </ScreenFooter>
      <ConfirmDialog
        isVisible={retireDialog.isOpen}
        icon="archive-outline"
        title="Retire this form?"
        message="It can no longer be assigned or requested. Open evaluations can still be completed."
        confirmLabel="Retire"
        isDestructive
        onConfirm={retireForm}
        onCancel={retireDialog.close}
      />
      <DiscardDialog {...editor.discardGuard.dialogProps} />
    </Screen>
  );
}
