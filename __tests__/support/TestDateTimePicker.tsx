import { TextInput } from 'react-native';

export default function TestDateTimePicker({ value, onConfirm }) {
  return (
    <TextInput
      testID="date-time-picker"
      value={value}
      onChangeText={onConfirm}
    />
  );
}
