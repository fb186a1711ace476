import type { PhotoTools } from '@/native';
import { photos } from '@/native/phone/photos';
import { playing } from './scenario';

/** Expo's library picker and resizer also run in a browser. The camera and the upload differ. */
export const browserPhotos: PhotoTools = {
  ...photos,
  async pick(origin) {
    if (origin === 'camera' && playing('camera') === 'denied') return 'denied';
    return photos.pick('library');
  },
  async appendToForm(form, name, uri) {
    const response = await fetch(uri);
    form.append(name, await response.blob(), `${name}.jpg`);
  },
};
