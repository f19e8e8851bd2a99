import { CODE_ROTATION_SECONDS, type ConferenceCode } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { sizes, spacing } from '../../config/theme';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';

/** The rest of the card's width is the quiet zone that a scanner needs. */
const CODE_WIDTH_RATIO = 0.84;
const MAX_CODE_HEIGHT_RATIO = 0.55;

export default function CodeCard({
  code,
}: {
  code: ConferenceCode;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.min(width - 2 * spacing.md, sizes.maxContentWidth);
  const size = Math.floor(
    Math.min(cardWidth * CODE_WIDTH_RATIO, height * MAX_CODE_HEIGHT_RATIO),
  );
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label="Attendance code"
        style={styles.code}
      >
        <QRCode value={code.payload} size={size} ecl="L" />
      </View>
      <ProgressBar
        label="Time until the next code"
        progress={code.secondsLeft / CODE_ROTATION_SECONDS}
      />
      <AppText variant="label" isCentered>
        New code in {code.secondsLeft} s
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', paddingVertical: spacing.lg },
});
