import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { SettingsPage } from '../device';

/** iOS lets an app open only its own page. */
export function openSettings(page: SettingsPage): Promise<void> {
  if (page === 'location' && Platform.OS === 'android') {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  return Linking.openSettings();
}
