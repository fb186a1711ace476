import ExpoSMS from 'expo-sms/build/ExpoSMS';
import { Linking, Platform } from 'react-native';
import { dialler } from './dialler';

jest.mock('expo-sms/build/ExpoSMS', () => ({ isAvailableAsync: jest.fn() }));

test.each([true, false])('telephony follows whether SMS is available: %s', async (isAvailable) => {
  ExpoSMS.isAvailableAsync.mockResolvedValue(isAvailable);

  expect(await dialler.hasTelephony()).toBe(isAvailable);
});

test('a rejected link is a failure on Android, and on iOS only a cancelled prompt', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await dialler.call('+353871234567')).toBe(
    Platform.select({ ios: 'opened', android: 'failed' }),
  );
});

if (Platform.OS === 'ios') {
  test('an iPad has no telephony, though it can send iMessages', async () => {
    ExpoSMS.isAvailableAsync.mockResolvedValue(true);
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValueOnce(true);

    expect(await dialler.hasTelephony()).toBe(false);
  });
}
