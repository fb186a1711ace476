import { ImageManipulator } from 'expo-image-manipulator';
import NativePicker from 'expo-image-picker/src/ExponentImagePicker';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { photos } from './photos';

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///picked.heic' }] };

function mockManipulator() {
  const image = {
    width: 3000,
    height: 4000,
    saveAsync: jest.fn(async () => ({ uri: 'file:///saved.jpg' })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate = () => context;
  return { image, context };
}

test('the library opens without any permission', async () => {
  NativePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  expect(await photos.pick('library')).toEqual({ uri: 'file:///picked.heic' });
});

test('closing the picker is a cancellation', async () => {
  NativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick('library')).toBe('cancelled');
});

test.each([
  [true, { uri: 'file:///picked.heic' }],
  [false, 'denied'],
])('with camera permission %s, the outcome is %j', async (granted, outcome) => {
  NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  NativePicker.launchCameraAsync.mockResolvedValue(PICKED);

  expect(await photos.pick('camera')).toEqual(outcome);
});

test('storage refused on an old Android is a denial too', async () => {
  NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  NativePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photos.pick('camera')).toBe('denied');
});

test.each([
  [PICKED, { uri: 'file:///picked.heic' }],
  [null, 'cancelled'],
  [{ code: 'E_FAILED', message: 'Failed' }, 'cancelled'],
])('a pending result of %j is recovered as %j', async (pending, outcome) => {
  NativePicker.getPendingResultAsync.mockResolvedValue(pending);

  expect(await photos.recoverPick()).toEqual(outcome);
});

test('a photo is measured as rendered', async () => {
  mockManipulator();

  expect(await photos.measure('file:///picked.heic')).toEqual({ width: 3000, height: 4000 });
});

test('a photo is resized by one side', async () => {
  const { context } = mockManipulator();

  await photos.saveAsJpeg('file:///picked.heic', { height: 1600 });

  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
});

test('a photo is saved as a compressed JPEG', async () => {
  const { image } = mockManipulator();

  await photos.saveAsJpeg('file:///picked.heic', { height: 1600 });

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test("React Native's own FormData gets a file part that it can stream", async () => {
  const form = new PhoneFormData();

  await photos.appendToForm(form, 'photo', 'file:///saved.jpg');

  expect(form.getParts()).toMatchObject([
    { fieldName: 'photo', uri: 'file:///saved.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});
