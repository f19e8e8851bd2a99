import { type Procedure } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import LatestVersionNotice from '../../components/LatestVersionNotice';
import TargetCard from '../../components/procedures/TargetCard';
import TargetImpactNotice from '../../components/procedures/TargetImpactNotice';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import SelectField from '../../components/SelectField';
import { useTargetEditor } from '../../hooks/procedures/useTargetEditor';
import {
  SUPERVISION_DISPLAY,
  SUPERVISION_OPTIONS,
} from '../../types/procedures';

export default function TargetForm({
  procedure,
}: {
  procedure: Procedure;
}): ReactElement {
  const editor = useTargetEditor(procedure);
  return (
    <>
      <ScrollBody>
        <TargetCard procedure={procedure} />
        {editor.hasConflict && <LatestVersionNotice />}
        <FormTextField
          control={editor.control}
          name="target"
          label="Target count"
          hint="Confirmed logs needed in a department. Enter 0 for no target."
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
        <Controller
          control={editor.control}
          name="supervision"
          render={({ field }) => (
            <SelectField
              label="Supervision level"
              hint={SUPERVISION_DISPLAY[field.value].description}
              options={SUPERVISION_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollBody>
      <ScreenFooter>
        {editor.impact && (
          <TargetImpactNotice
            impact={editor.impact.data}
            loadState={editor.impact}
          />
        )}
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
