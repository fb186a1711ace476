import { Share } from 'react-native';

/** Any link belongs in the message, because Android drops the separate `url`. */
export async function share(message: string): Promise<void> {
  await Share.share({ message });
}
