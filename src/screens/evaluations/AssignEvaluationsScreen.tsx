import {
  AUTHORS_PER_RELEASE,
  formatCount,
  isPooledEvaluation,
  type ProgramMember,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import DateTimeField from '../../components/DateTimeField';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import MultiSelectField from '../../components/MultiSelectField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import SelectField from '../../components/SelectField';
import { useAssignmentEditor } from '../../hooks/evaluations/useAssignmentEditor';
import { toFormOption } from '../../services/evaluations/evaluationText';
import type { SelectOption } from '../../types/display';
import { ROLE_LABELS } from '../../types/roles';
import { toPersonOption } from '../../services/catalog';
import MissingSetupNotice from '../setup/MissingSetupNotice';

function toEvaluatorOption(member: ProgramMember): SelectOption {
  return { ...toPersonOption(member), description: ROLE_LABELS[member.role] };
}

export default function AssignEvaluationsScreen(): ReactElement {
  const editor = useAssignmentEditor();
  const { values, patchValues, form, pairCount } = editor;
  return (
    <Screen title="Assign a form">
      <ScrollBody loadState={editor.loadState}>
        {editor.forms.length === 0 && <MissingSetupNotice step="forms" />}
        <SelectField
          label="Form"
          hint={
            form
              ? undefined
              : 'Next you choose who evaluates whom, and by when.'
          }
          options={editor.forms.map(toFormOption)}
          value={values.formId}
          onChange={formId => patchValues({ formId })}
        />
        {form && (
          <>
            <MultiSelectField
              label="Evaluators"
              options={editor.evaluators.map(toEvaluatorOption)}
              values={values.evaluatorIds}
              onChange={evaluatorIds => patchValues({ evaluatorIds })}
            />
            <MultiSelectField
              label="People to evaluate"
              hint="Each evaluator gets one evaluation of each person, and one email."
              error={editor.pairsError}
              options={editor.subjects.map(toPersonOption)}
              values={values.subjectIds}
              onChange={subjectIds => patchValues({ subjectIds })}
            />
            <DateTimeField
              label="Due date"
              mode="date"
              value={values.dueAt}
              minDate={editor.today}
              onChange={dueAt => patchValues({ dueAt })}
            />
            {isPooledEvaluation(form) && (
              <Notice
                tone="planned"
                message={`You will see how many have answered, but not who. Answers about a faculty member appear in sets of ${AUTHORS_PER_RELEASE} trainees.`}
              />
            )}
          </>
        )}
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={editor.error} />
        <Button
          label={
            pairCount > 0
              ? `Assign ${formatCount(pairCount, 'evaluation')}`
              : 'Assign'
          }
          isDisabled={!form}
          isLoading={editor.isPending}
          onPress={editor.submitAssignment}
        />
      </ScreenFooter>
      <DiscardDialog {...editor.discardGuard.dialogProps} />
    </Screen>
  );
}
