import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import {
  getDurationError,
  shiftPatternSchema,
  type ShiftFields,
  type ShiftPattern,
} from '@wardtally/domain';
import { useForm } from 'react-hook-form';
import {
  pickShiftFields,
  toWallInterval,
} from '../../services/schedules/shiftFields';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';

export interface ShiftFormErrors {
  trainees?: string;
  duration?: string;
  location?: string;
  lastDate?: string;
  weekdays?: string;
}

export interface ShiftForm {
  values: ShiftPattern;
  errors: ShiftFormErrors;
  /** True after a submit for as long as a field has an error. */
  isSubmitBlocked: boolean;
  changeValues(changes: Partial<ShiftPattern>): void;
  /** Calls `onValid` unless a field has an error. */
  submitForm(onValid: (values: ShiftPattern) => void): Promise<void>;
  discardGuard: DiscardGuard;
}

/** The form behind adding, editing and correcting a shift. */
export function useShiftForm(
  fields: ShiftFields,
  userIds: string[],
): ShiftForm {
  const form = useForm({
    defaultValues: { ...pickShiftFields(fields), userIds, repeat: undefined },
    resolver: zodResolver(shiftPatternSchema),
  });
  const values = form.watch();
  const { errors, isDirty, isSubmitted } = form.formState;
  const durationError = getDurationError(toWallInterval(values));
  // Publishing closes the form from the preview above it, which must not ask.
  const isFocused = useIsFocused();
  const discardGuard = useDiscardGuard(isDirty && isFocused);

  return {
    values,
    errors: {
      trainees: errors.userIds?.message,
      duration: durationError,
      location: errors.locationId && 'Choose a location.',
      lastDate: errors.repeat?.lastDate?.message,
      weekdays: errors.repeat?.weekdays?.message,
    },
    isSubmitBlocked:
      isSubmitted &&
      (Object.keys(errors).length > 0 || durationError !== undefined),
    changeValues(changes) {
      form.reset(
        { ...values, ...changes },
        { keepDefaultValues: true, keepIsSubmitted: true, keepErrors: true },
      );
      if (isSubmitted) {
        form.trigger();
      }
    },
    submitForm: onValid =>
      form.handleSubmit(validValues => {
        if (!durationError) {
          onValid(validValues);
        }
      })(),
    discardGuard,
  };
}
