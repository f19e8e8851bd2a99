import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import ScanFrame from '../../components/scan/ScanFrame';
import { colors, radii, spacing } from '../../config/theme';
import { useCameraControls } from '../../hooks/scan/useCameraControls';
import { useServices } from '../../hooks/useServices';

export default function Scanner({
  onCodeRead,
}: {
  onCodeRead(payload: string): void;
}): ReactElement {
  const { ScannerView } = useServices();
  const camera = useCameraControls();
  const { zoom, isTorchOn } = camera.viewProps;

  return (
    <Column gap="md" isFlexible style={styles.body}>
      {camera.hasError && (
        <Notice
          tone="problem"
          message="The camera had a problem. Another app may be using it."
        >
          <Button
            label="Restart camera"
            variant="secondary"
            isCompact
            onPress={camera.restartCamera}
          />
        </Notice>
      )}
      <View style={styles.viewfinder}>
        {camera.isActive && (
          <ScannerView
            key={camera.restartCount}
            {...camera.viewProps}
            onCodeRead={onCodeRead}
          />
        )}
        <ScanFrame />
        <Row isSpread style={styles.controls}>
          {camera.zoomLevels.length > 1 && (
            <ChipGroup
              label="Zoom"
              options={camera.zoomLevels.map(value => ({
                value,
                label: `${value}×`,
              }))}
              value={zoom}
              onChange={camera.setZoom}
            />
          )}
          {camera.hasTorch && (
            <IconButton
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              onPress={camera.toggleTorch}
            />
          )}
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
  },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
  },
});
