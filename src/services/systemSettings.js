import { Linking, Platform } from 'react-native';

/** A button that opens the app's page in system settings. A browser has none to open. */
export const systemSettingsLink =
  Platform.OS === 'web' ? null : { label: 'Open settings', onPress: () => Linking.openSettings() };
