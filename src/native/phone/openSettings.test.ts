import { Linking, Platform } from 'react-native';
import { openSettings } from './openSettings';

beforeEach(() => jest.clearAllMocks());

test("a permission is changed on the app's own page", async () => {
  await openSettings('app');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the location switch has a page of its own only on Android', async () => {
  await openSettings('location');

  const intents = Platform.select({
    ios: [],
    android: ['android.settings.LOCATION_SOURCE_SETTINGS'],
  });
  expect(Linking.sendIntent.mock.calls.map(([intent]) => intent)).toEqual(intents);
});
