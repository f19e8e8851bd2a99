import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../config/theme';
import { useContentPadding } from '../hooks/useContentPadding';
import Column from './Column';

/** Holds a screen's main actions below its body, and above the keyboard. */
export default function ScreenFooter({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <Column gap="sm" style={[styles.footer, useContentPadding()]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
});
