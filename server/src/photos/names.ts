const PHOTO_ENDING = '.jpg';
export const THUMBNAIL_ENDING = '-thumb.jpg';

const FILE_NAME_PATTERN = /^(?<key>[\w-]+?)(-thumb)?\.jpg$/;

export function photoFileNames(key: string): { photo: string; thumbnail: string } {
  return { photo: key + PHOTO_ENDING, thumbnail: key + THUMBNAIL_ENDING };
}

export function photoKeyOf(fileName: string): string | undefined {
  return FILE_NAME_PATTERN.exec(fileName)?.groups?.key;
}

export function photoFolderUrl(publicUrl: string): string {
  return `${publicUrl}/photos/`;
}

export function photoUrls(publicUrl: string, key: string): { photoUrl: string; thumbUrl: string } {
  const folder = photoFolderUrl(publicUrl);
  const { photo, thumbnail } = photoFileNames(key);
  return { photoUrl: folder + photo, thumbUrl: folder + thumbnail };
}
