import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../config/theme';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';

export interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** `header` and `footer` stay in place while `children` scroll. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps the current height, so that filtering does not move `header`. */
  isHeightLocked?: boolean;
  onClose(): void;
  onHidden?(): void;
}

export default function BottomSheet({
  title,
  header,
  footer,
  isHeightLocked,
  children,
  ...overlayProps
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState<number>();

  function measureSheet({ nativeEvent }: LayoutChangeEvent): void {
    if (!isHeightLocked) {
      setHeight(nativeEvent.layout.height);
    }
  }

  return (
    <Overlay
      {...overlayProps}
      label={title}
      placement="bottom"
      style={{ paddingTop: insets.top + spacing.xl }}
    >
      <Column
        gap="md"
        onLayout={measureSheet}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + spacing.lg },
          isHeightLocked && { height },
        ]}
      >
        <Row isSpread>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            onPress={overlayProps.onClose}
          />
        </Row>
        {header}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md },
});
