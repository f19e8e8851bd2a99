// The entry of the browser preview. It runs the real app against the real
// server, and supplies browser implementations of the native modules.
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import App from '../../App';
import EmptyState from '../../src/components/EmptyState';
import { fonts } from '../../src/config/theme';
import { createBrowserServices } from './browserServices';
import './coveredScreens.css';
import { useExclusiveTabLock } from './useExclusiveTabLock';

const services = createBrowserServices();

function Preview(): ReactElement | null {
  const [areFontsLoaded] = useFonts({
    [fonts.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
    [fonts.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
    [fonts.extraBold]: require('../../assets/fonts/Inter-ExtraBold.ttf'),
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
  const hasLock = useExclusiveTabLock();

  if (!areFontsLoaded) {
    return null;
  }
  return hasLock ? (
    <App services={services} />
  ) : (
    <EmptyState
      icon="tab"
      title="Wardtally is open in another tab"
      message="Close that tab, or use a private window to sign in as a second person."
    />
  );
}

registerRootComponent(Preview);
