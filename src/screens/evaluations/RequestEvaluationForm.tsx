import {
  EVALUATION_DUE_DAYS,
  isTrainee,
  type Catalog,
  type Evaluation,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import SelectField from '../../components/SelectField';
import { useEvaluationRequest } from '../../hooks/evaluations/useEvaluationRequest';
import { useSession } from '../../hooks/useSession';
import { toFormOption } from '../../services/evaluations/evaluationText';
import { formatShortDate } from '../../services/format';
import FailedItemNotice from '../settings/FailedItemNotice';
import TraineeField from './TraineeField';
import { toPersonOption } from '../../services/catalog';

const SUBJECT_OPTIONS = [
  { value: 'me', label: 'Me' },
  { value: 'faculty', label: 'A faculty member' },
];

interface RequestEvaluationFormProps {
  catalog: Catalog;
  failedRequest: Evaluation | undefined;
}

export default function RequestEvaluationForm({
  catalog,
  failedRequest,
}: RequestEvaluationFormProps): ReactElement {
  const { user } = useSession();
  const editor = useEvaluationRequest(catalog, failedRequest);
  const { fields, duplicate, failedItem, submit, discardGuard } = editor;
  const { form, person, isEvaluator } = fields;
  const requestLabel = duplicate ? 'View request' : 'Send request';

  return (
    <>
      <ScrollBody>
        {failedItem && (
          <FailedItemNotice
            item={failedItem}
            onResolved={() => discardGuard.leaveScreen()}
          />
        )}
        {isTrainee(user) && (
          <Field label="Who is it about?">
            <ChipGroup
              label="Who is it about?"
              options={SUBJECT_OPTIONS}
              value={isEvaluator ? 'faculty' : 'me'}
              onChange={value => fields.setIsEvaluator(value === 'faculty')}
            />
          </Field>
        )}
        <SelectField
          label="Form"
          options={fields.availableForms.map(toFormOption)}
          value={form?.id}
          error={editor.formError}
          onChange={fields.selectForm}
        />
        {fields.availableForms.length === 0 && (
          <Notice
            tone="planned"
            message="Your program has no form for this yet. Ask your coordinator to add one."
          />
        )}
        {isTrainee(user) ? (
          <SelectField
            label={isEvaluator ? 'Faculty member' : 'Evaluator'}
            hint={
              isEvaluator
                ? undefined
                : `They get an email, and it is due in ${EVALUATION_DUE_DAYS} days.`
            }
            options={catalog.faculty.map(toPersonOption)}
            value={person?.id}
            error={editor.personError}
            onChange={personId =>
              fields.selectPerson(
                catalog.faculty.find(({ id }) => id === personId),
              )
            }
          />
        ) : (
          <TraineeField
            role={form?.audience === 'ume' ? 'ume' : 'gme'}
            value={person}
            error={editor.personError}
            isDisabled={!form}
            onChange={fields.selectPerson}
          />
        )}
        {duplicate && (
          <Notice
            tone="planned"
            message={`This evaluation is already open, and is due ${formatShortDate(duplicate.dueAt)}.`}
          />
        )}
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={submit.error} />
        <Button
          label={isEvaluator ? 'Start evaluation' : requestLabel}
          isLoading={submit.isPending}
          onPress={submit.run}
        />
      </ScreenFooter>
      <DiscardDialog {...discardGuard.dialogProps} />
    </>
  );
}
