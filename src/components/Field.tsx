import type { PropsWithChildren, ReactElement } from 'react';
import { colors } from '../config/theme';
import AppText from './AppText';
import Column from './Column';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts the label above a control, and its hint or error below it. */
export default function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      {children}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
      {error ? (
        <AppText
          variant="caption"
          color={colors.danger}
          role="alert"
          aria-live="polite"
        >
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}
