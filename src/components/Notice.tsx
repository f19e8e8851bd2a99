import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '../config/theme';
import type { IconName } from '../types/display';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-outline',
  planned: 'information-outline',
  neutral: 'information-outline',
  done: 'check-circle-outline',
  pending: 'alert-outline',
  problem: 'alert-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  message: string;
  icon?: IconName;
}

/** An inline message. `children`, such as buttons, go below it. */
export default function Notice({
  tone,
  message,
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: fill }]}>
      <Row>
        <Icon name={icon} color={text} />
        <AppText color={text} role={tone === 'problem' ? 'alert' : undefined}>
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.field },
});
