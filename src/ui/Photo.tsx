import { PHOTO_FADE_MS } from '@/theme';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';

interface Props {
  url: string | null;
  /** Left out where the surroundings already have a label, as in a row. */
  label?: string;
  className: string;
  /** A smaller copy, likely cached already, to show while `url` loads. */
  previewUrl?: string | null;
}

/** The paw lies underneath, so it shows when the photo is missing, loading or broken. */
export function Photo({ url, label = '', className, previewUrl }: Props): ReactNode {
  return (
    <View className={`items-center justify-center overflow-hidden bg-recessed ${className}`}>
      <Icon name="paw" size={32} tone="line-strong" />
      {url !== null && (
        <Image
          testID="photo"
          accessible={label !== ''}
          accessibilityLabel={label}
          source={url}
          recyclingKey={url}
          placeholder={previewUrl ? { uri: previewUrl } : undefined}
          placeholderContentFit="cover"
          transition={PHOTO_FADE_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
