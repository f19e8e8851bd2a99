import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../config/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOpenMenu } from '../hooks/useMenuContext';
import type { StatusDisplay } from '../types/display';
import IconButton from './IconButton';
import ScreenHeader from './ScreenHeader';

const OFFLINE_BADGE: StatusDisplay = {
  label: 'Offline',
  tone: 'neutral',
  icon: 'cloud-off-outline',
};

interface ScreenProps extends PropsWithChildren {
  title: string;
  badge?: StatusDisplay;
  /** Replaces the back button. */
  leftButton?: ReactNode;
  hasMenu?: boolean;
}

/** The frame of every signed-in screen. Holds a body and an optional footer. */
export default function Screen({
  title,
  badge,
  leftButton,
  hasMenu = true,
  children,
}: ScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const openMenu = useOpenMenu();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  return (
    // Android does not resize an edge-to-edge window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader
        title={title}
        badges={[badge, isOnline ? undefined : OFFLINE_BADGE].filter(
          item => item !== undefined,
        )}
        leftButton={
          leftButton ?? (
            <IconButton
              icon="arrow-left"
              label="Back"
              onPress={navigation.goBack}
            />
          )
        }
        rightButton={
          hasMenu && (
            <IconButton icon="menu" label="Menu" isRaised onPress={openMenu} />
          )
        }
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
