import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Button from '../../src/components/Button';
import { fieldStyles } from '../../src/components/Field.styles';
import Row from '../../src/components/Row';
import { colors, sizes, spacing, typography } from '../../src/config/theme';
import type { ScannerViewProps } from '../../src/services/device/scanServices';
import { usePastedImageScanner } from './usePastedImageScanner';
import { useWebcamScanner } from './useWebcamScanner';

/** Reads a code from the webcam, or from pasted text or a pasted screenshot. */
export default function BrowserScannerView(
  props: ScannerViewProps,
): ReactElement {
  const videoRef = useWebcamScanner(props);
  usePastedImageScanner(props.onCodeRead);
  const [pastedCode, setPastedCode] = useState('');
  const submitPastedCode = (): void => props.onCodeRead(pastedCode.trim());

  return (
    <>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        aria-hidden
        style={{ ...videoStyle, transform: `scale(${props.zoom})` }}
      />
      <Row style={styles.form}>
        <TextInput
          aria-label="Paste a code"
          placeholder="Paste a code"
          placeholderTextColor={colors.muted}
          value={pastedCode}
          onChangeText={setPastedCode}
          onSubmitEditing={submitPastedCode}
          style={[typography.input, fieldStyles.box, styles.input]}
        />
        <Button
          label="Use code"
          variant="secondary"
          onPress={submitPastedCode}
        />
      </Row>
    </>
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const styles = StyleSheet.create({
  // Clears the app's zoom controls.
  form: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: sizes.touchTarget + 2 * spacing.md,
  },
  input: { flex: 1, minWidth: 0 },
});
