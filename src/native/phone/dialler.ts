import * as Linking from 'expo-linking';
import * as SMS from 'expo-sms';
import { Platform } from 'react-native';
import type { Dialler } from '../device';

async function open(url: string): Promise<'opened' | 'failed'> {
  try {
    await Linking.openURL(url);
    return 'opened';
  } catch {
    // iOS also rejects when its user only cancels the prompt to call.
    return Platform.OS === 'ios' ? 'opened' : 'failed';
  }
}

export const dialler: Dialler = {
  async hasTelephony() {
    const isPad = Platform.OS === 'ios' && Platform.isPad;
    return !isPad && (await SMS.isAvailableAsync());
  },

  call: (number) => open(`tel:${number}`),

  text(number, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return open(`sms:${number}${separator}body=${encodeURIComponent(body)}`);
  },
};
