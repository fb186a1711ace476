import { Platform } from 'react-native';
import ActionSheetManager from 'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager';
import ShareModule from 'react-native/Libraries/Share/NativeShareModule';
import { share } from './share';

jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  share: jest.fn(async () => ({})),
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  showShareActionSheetWithOptions: jest.fn((_options, _onError, onDone) => onDone(true)),
}));

test('the share sheet gets the text and its link as one message', async () => {
  const message = 'Lost dog\nhttps://lorg.test/l/1';

  await share(message);

  const sheet = Platform.select({
    ios: ActionSheetManager.showShareActionSheetWithOptions,
    android: ShareModule.share,
  });
  expect(sheet.mock.lastCall[0]).toMatchObject({ message });
});
