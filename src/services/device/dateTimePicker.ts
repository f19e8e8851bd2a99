/** A modal picker that is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD in date mode and HH:mm in time mode. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
