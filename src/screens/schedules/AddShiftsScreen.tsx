import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import LoadFallback from '../../components/LoadFallback';
import MultiSelectField from '../../components/MultiSelectField';
import RepeatFields from '../../components/schedules/RepeatFields';
import Screen from '../../components/Screen';
import { useAddShifts } from '../../hooks/schedules/useAddShifts';
import { useRouteParams } from '../../hooks/useAppNavigation';
import MissingSetupNotice from '../setup/MissingSetupNotice';
import ShiftFormBody from './ShiftFormBody';

export default function AddShiftsScreen(): ReactElement {
  const { loadState, traineeOptions, form, preview } =
    useAddShifts(useRouteParams<'AddShifts'>());
  return (
    <Screen title="Add shifts">
      {loadState.hasData ? (
        <ShiftFormBody
          form={form}
          header={
            <>
              {traineeOptions.length === 0 && (
                <MissingSetupNotice step="trainees" />
              )}
              <MultiSelectField
                label="Trainees"
                options={traineeOptions}
                values={form.values.userIds}
                error={form.errors.trainees}
                onChange={userIds => form.changeValues({ userIds })}
              />
            </>
          }
          footer={
            <>
              <ErrorNotice error={preview.error} />
              <Button
                label="Preview"
                isLoading={preview.isPending}
                onPress={() => form.submitForm(preview.run)}
              />
            </>
          }
        >
          <RepeatFields form={form} />
        </ShiftFormBody>
      ) : (
        <LoadFallback loadState={loadState} />
      )}
    </Screen>
  );
}
