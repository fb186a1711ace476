import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoOrigin, PhotoTools, PickOutcome } from '../device';

const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

function toOutcome({ assets }: ImagePicker.ImagePickerResult): PickOutcome {
  return assets?.[0] ? { uri: assets[0].uri } : 'cancelled';
}

async function launch(origin: PhotoOrigin): Promise<PickOutcome> {
  // The system's picker hands over the one chosen photo, so the library needs no permission.
  if (origin === 'library') {
    return toOutcome(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? toOutcome(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)) : 'denied';
}

/** Before Android 10, the camera also asks for storage, and throws when that is refused. */
function deniedOrThrow(error: { code?: string }): 'denied' {
  if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
  throw error;
}

export const photos: PhotoTools = {
  pick: (origin) => launch(origin).catch(deniedOrThrow),

  async recoverPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toOutcome(result) : 'cancelled';
  },

  // The picker's own width and height can be those from before the photo was turned upright.
  async measure(uri) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();
    context.release();
    return { width, height };
  },

  async saveAsJpeg(uri, size) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.resize(size).renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    context.release();
    return saved.uri;
  },

  async appendToForm(form, name, uri) {
    // React Native streams a file that is described this way, though the DOM's types want a Blob.
    const file: object = { uri, name: `${name}.jpg`, type: 'image/jpeg' };
    form.append(name, file as Blob);
  },
};
