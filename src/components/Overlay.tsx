import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors } from '../config/theme';

const ANIMATION_MS = 200;

const PLACEMENTS = {
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  right: { animationIn: 'slideInRight', animationOut: 'slideOutRight' },
} as const;

interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  /** The accessible name. */
  label: string;
  placement: keyof typeof PLACEMENTS;
  /** Called for the backdrop and for Android's back button. */
  onClose(): void;
  /** iOS cannot present another modal until this has been called. */
  onHidden?(): void;
  style?: StyleProp<ViewStyle>;
}

/**
 * A modal's content unmounts only after iOS has dismissed its view controller.
 * react-native-modal calls `onModalHide` before that.
 */
function DismissalListener({ onDismissed }: { onDismissed(): void }): null {
  const reportDismissal = useEffectEvent(onDismissed);
  useEffect(() => () => reportDismissal(), []);
  return null;
}

function OverlayModal({
  isVisible,
  label,
  placement,
  onClose,
  onHidden,
  style,
  children,
}: OverlayProps): ReactElement {
  const { width } = useWindowDimensions();
  // On Android the window height can exclude the system bars.
  const { height } = useSafeAreaFrame();
  return (
    <Modal
      {...PLACEMENTS[placement]}
      isVisible={isVisible}
      aria-label={label}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={0.46}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, styles[placement], style]}
      >
        {children}
      </KeyboardAvoidingView>
      {onHidden && <DismissalListener onDismissed={onHidden} />}
    </Modal>
  );
}

/** The modal under every dialog, sheet and menu. It is mounted when first shown. */
export default function Overlay(props: OverlayProps): ReactElement | null {
  const [wasShown, setWasShown] = useState(props.isVisible);
  if (props.isVisible && !wasShown) {
    setWasShown(true);
  }
  return wasShown ? <OverlayModal {...props} /> : null;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  right: { alignItems: 'flex-end' },
});
