import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import { colors } from '../../../config/theme';
import { fromDeviceLocal, toDeviceLocal } from '../../deviceTime';
import type { DateTimePickerProps } from '../dateTimePicker';

// A date without a daylight-saving transition, so that every time exists.
const TIME_MODE_DATE = '2025-01-15';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function buildPickerDates({
  mode,
  value,
  minDate,
  maxDate,
}: DateTimePickerProps): PickerDates {
  if (mode === 'time') {
    return { value: fromDeviceLocal({ date: TIME_MODE_DATE, time: value }) };
  }
  return {
    value: fromDeviceLocal({ date: value, time: '12:00' }),
    minimumDate: minDate
      ? fromDeviceLocal({ date: minDate, time: '00:00' })
      : undefined,
    maximumDate: maxDate
      ? fromDeviceLocal({ date: maxDate, time: '23:59' })
      : undefined,
  };
}

/** Uses the imperative API: the component API reopens the dialog on re-render. */
function AndroidPicker(props: DateTimePickerProps): null {
  const confirmSelection = useEffectEvent((selection: Date) =>
    props.onConfirm(toDeviceLocal(selection)[props.mode]),
  );
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerDates(props),
      mode: props.mode,
      is24Hour: true,
      onValueChange: (_event, selection) => confirmSelection(selection),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, onConfirm, onCancel } = props;
  const dates = buildPickerDates(props);
  const [selection, setSelection] = useState(dates.value);
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          onPress={() => onConfirm(toDeviceLocal(selection)[mode])}
        />
      }
    >
      <DateTimePicker
        {...dates}
        value={selection}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // iOS has no is24Hour prop; the locale selects the 24-hour spinner.
        locale={mode === 'time' ? 'en-GB' : undefined}
        themeVariant="light"
        accentColor={colors.brand}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

export default Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
