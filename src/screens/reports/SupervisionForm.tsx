import {
  type Procedure,
  type ReviewPrivilege,
  type Supervision,
  type TraineeReview,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import FormErrorsNotice from '../../components/FormErrorsNotice';
import FormTextField from '../../components/FormTextField';
import LatestVersionNotice from '../../components/LatestVersionNotice';
import ListRow from '../../components/ListRow';
import ReviewHeading from '../../components/reports/ReviewHeading';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import SelectField from '../../components/SelectField';
import { useSupervisionEditor } from '../../hooks/reports/useSupervisionEditor';
import { useCatalog } from '../../hooks/useCatalog';
import { formatInstant } from '../../services/format';
import type { SelectOption } from '../../types/display';
import {
  SUPERVISION_DISPLAY,
  SUPERVISION_OPTIONS,
} from '../../types/procedures';

const PROGRAM_LEVEL = 'program';

interface SupervisionFormProps {
  review: TraineeReview;
  privilege: ReviewPrivilege;
}

function listLevelOptions(
  procedure: Procedure | undefined,
): SelectOption<Supervision | typeof PROGRAM_LEVEL>[] {
  return [
    {
      value: PROGRAM_LEVEL,
      label: 'Same as the program',
      description:
        procedure && SUPERVISION_DISPLAY[procedure.supervision].label,
    },
    ...SUPERVISION_OPTIONS,
  ];
}

export default function SupervisionForm({
  review,
  privilege,
}: SupervisionFormProps): ReactElement {
  const { procedureId, procedureName, supervision, override } = privilege;
  const editor = useSupervisionEditor(privilege);
  const procedure = useCatalog().data?.procedures.find(
    ({ id }) => id === procedureId,
  );
  return (
    <>
      <ScrollBody>
        <ReviewHeading
          review={review}
          caption="The level applies to this trainee in every department."
        />
        <Card>
          <ListRow
            icon="shield-outline"
            title={procedureName}
            subtitle={`Now: ${SUPERVISION_DISPLAY[supervision].label}`}
          />
          {override && (
            <AppText variant="caption">{`Changed ${formatInstant(override.updatedAt)} · ${override.reason}`}</AppText>
          )}
        </Card>
        {editor.hasConflict && <LatestVersionNotice />}
        <Controller
          control={editor.control}
          name="supervision"
          render={({ field }) => (
            <SelectField
              label="Level"
              hint={
                field.value
                  ? SUPERVISION_DISPLAY[field.value].description
                  : undefined
              }
              options={listLevelOptions(procedure)}
              value={field.value ?? PROGRAM_LEVEL}
              onChange={value =>
                field.onChange(value === PROGRAM_LEVEL ? null : value)
              }
            />
          )}
        />
        <FormTextField
          control={editor.control}
          name="reason"
          label="Reason"
          hint="The trainee sees this under Privileges and in their review packet."
          multiline
        />
      </ScrollBody>
      <ScreenFooter>
        <FormErrorsNotice control={editor.control} />
        <ErrorNotice error={editor.error} />
        <Button
          label="Save"
          isDisabled={!editor.canSave}
          isLoading={editor.isSaving}
          onPress={editor.save}
        />
      </ScreenFooter>
      <DiscardDialog {...editor.discardGuard.dialogProps} />
    </>
  );
}
