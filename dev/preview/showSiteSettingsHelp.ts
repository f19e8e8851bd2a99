import Toast from 'react-native-toast-message';

/** Replaces the system's settings screen, which a page cannot open. */
export async function showSiteSettingsHelp(): Promise<void> {
  Toast.show({
    type: 'info',
    text1:
      'In a browser, change this permission from the icon in the address bar, then reload.',
  });
}
