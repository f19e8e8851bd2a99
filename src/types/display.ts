import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Tone } from '../config/theme';

export type IconName = MaterialDesignIconsIconName;

/** How a status is shown: always with a word, never by colour alone. */
export interface StatusDisplay {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export interface SelectOption<Value = string> {
  value: Value;
  label: string;
  description?: string;
}

export interface LabeledAction {
  label: string;
  onPress(): void;
}
