import type { Catalog, Conference } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import ConferenceTimeFields from '../../components/conferences/ConferenceTimeFields';
import RepeatFields from '../../components/conferences/RepeatFields';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import InvalidFormNotice from '../../components/InvalidFormNotice';
import LoadFallback from '../../components/LoadFallback';
import Notice from '../../components/Notice';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import SelectField from '../../components/SelectField';
import { useConferenceEditor } from '../../hooks/conferences/useConferenceEditor';
import { useCatalog } from '../../hooks/useCatalog';
import { getLocationName, listLocationOptions } from '../../services/catalog';
import { formatConferenceTime } from '../../services/conferences/conferenceFormat';
import { getDeviceDate, toDeviceLocal } from '../../services/deviceTime';
import MissingSetupNotice from '../setup/MissingSetupNotice';

function describeConference(conference: Conference, catalog: Catalog): string {
  return [
    conference.title,
    formatConferenceTime(conference, getDeviceDate()),
    getLocationName(catalog, conference.locationId),
  ].join(' · ');
}

export default function ConferenceForm({
  conference,
}: {
  conference?: Conference;
}): ReactElement {
  const catalog = useCatalog();
  const editor = useConferenceEditor(conference);
  const { values, fieldErrors } = editor;
  if (!catalog.data) {
    return <LoadFallback loadState={catalog} />;
  }

  const locationOptions = listLocationOptions(catalog.data, values.locationId);
  return (
    <>
      <ScrollBody>
        {locationOptions.length === 0 && (
          <MissingSetupNotice step="locations" />
        )}
        {editor.hasConflict && conference && (
          <Notice
            tone="planned"
            message={`The latest version is ${describeConference(conference, catalog.data)}. Saving replaces it.`}
          />
        )}
        <FormTextField
          control={editor.control}
          name="title"
          label="Title"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <SelectField
          label="Location"
          options={locationOptions}
          value={values.locationId}
          error={fieldErrors.locationId}
          onChange={editor.setLocationId}
        />
        <ConferenceTimeFields
          interval={values}
          endError={fieldErrors.end}
          onChange={editor.setTimes}
        />
        {!conference && (
          <RepeatFields
            startDate={toDeviceLocal(values.start).date}
            repeatUntil={values.repeatUntil}
            error={fieldErrors.repeatUntil}
            onChange={editor.setRepeatUntil}
          />
        )}
        {conference && conference.seriesId !== null && (
          <Checkbox
            label="Also change the following weeks"
            isChecked={values.scope === 'following'}
            onChange={isChecked =>
              editor.setScope(isChecked ? 'following' : 'single')
            }
          />
        )}
      </ScrollBody>
      <ScreenFooter>
        {editor.isSubmitBlocked && <InvalidFormNotice />}
        <ErrorNotice error={editor.saveError} />
        <Button
          label="Save"
          isLoading={editor.isSaving}
          onPress={editor.saveConference}
        />
      </ScreenFooter>
      <DiscardDialog {...editor.discardGuard.dialogProps} />
    </>
  );
}
