import { zodResolver } from '@hookform/resolvers/zod';
import {
  conferenceUpdateSchema,
  getConferenceEndError,
  getRepeatUntilError,
  newConferenceSchema,
  type Conference,
  type TimeInterval,
} from '@wardtally/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { CONFERENCES_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import { getDefaultInterval } from '../../services/conferences/conferenceTimes';
import { toDeviceLocal } from '../../services/deviceTime';
import { showSuccessToast } from '../../services/toast';
import { useBaseVersion } from '../forms/useBaseVersion';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useServices } from '../useServices';

const formSchema = newConferenceSchema.extend(conferenceUpdateSchema.shape);
type FormValues = z.infer<typeof formSchema>;

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

export interface ConferenceEditor {
  control: Control<FormValues>;
  values: FormValues;
  fieldErrors: { end?: string; locationId?: string; repeatUntil?: string };
  /** True if the conference was changed elsewhere, so its latest version must be shown. */
  hasConflict: boolean;
  /** True after a save attempt while a field has an error, which may be out of view. */
  isSubmitBlocked: boolean;
  isSaving: boolean;
  saveError: Error | null;
  discardGuard: DiscardGuard;
  setTimes(interval: TimeInterval): void;
  setLocationId(locationId: string): void;
  setRepeatUntil(date: string | undefined): void;
  setScope(scope: FormValues['scope']): void;
  saveConference(): void;
}

/** `conference` is the latest saved version, or undefined to create one. */
export function useConferenceEditor(
  conference: Conference | undefined,
): ConferenceEditor {
  const { createId } = useServices();
  const [defaultValues] = useState<FormValues>(() => ({
    ...(conference ?? {
      id: createId(),
      title: '',
      locationId: '',
      ...getDefaultInterval(new Date()),
    }),
    repeatUntil: undefined,
    scope: 'single',
  }));
  const form = useForm({ defaultValues, resolver: zodResolver(formSchema) });
  const values = form.watch();
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const { baseVersion, hasConflict, recordError } = useBaseVersion(
    conference?.version,
  );

  const write = useOnlineWrite({
    send: (
      api,
      { id, repeatUntil, version, scope, ...fields }: FormValues,
      metadata,
    ) =>
      conference
        ? api.conferences.updateConference(
            id,
            { ...fields, version, scope },
            metadata,
          )
        : api.conferences.createConference(
            { ...fields, id, repeatUntil },
            metadata,
          ),
    queryKeys: [CONFERENCES_QUERY_KEY],
    onSuccess() {
      showSuccessToast('Conference saved');
      discardGuard.leaveScreen();
    },
    onError: recordError,
  });

  const { errors, isSubmitted } = form.formState;
  const fieldErrors = {
    end: getConferenceEndError(values),
    locationId: errors.locationId && 'Choose a location.',
    repeatUntil:
      values.repeatUntil &&
      getRepeatUntilError(toDeviceLocal(values.start).date, values.repeatUntil),
  };

  return {
    control: form.control,
    values,
    fieldErrors,
    hasConflict,
    isSubmitBlocked:
      isSubmitted &&
      [errors.title, ...Object.values(fieldErrors)].some(Boolean),
    isSaving: write.isPending,
    saveError: write.error,
    discardGuard,
    setTimes({ start, end }) {
      form.setValue('start', start, SET_OPTIONS);
      form.setValue('end', end, SET_OPTIONS);
    },
    setLocationId: id => form.setValue('locationId', id, SET_OPTIONS),
    setRepeatUntil: date => form.setValue('repeatUntil', date, SET_OPTIONS),
    setScope: scope => form.setValue('scope', scope),
    saveConference: form.handleSubmit(async input => {
      if (!fieldErrors.end && !fieldErrors.repeatUntil) {
        await write.run({ ...input, version: baseVersion });
      }
    }),
  };
}
