import { goBack } from '@/lib/goBack';
import { RoundButton } from '@/ui';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { useListing } from './useListing';

const CLOSEST_SCALE = 4;

export function PhotoViewerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: listing } = useListing(id);
  const { top } = useSafeAreaInsets();
  const [aspectRatio, setAspectRatio] = useState(1);
  const size = fitContainer(aspectRatio, useWindowDimensions());

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" />
      <ResumableZoom maxScale={CLOSEST_SCALE} extendGestures>
        <Image
          accessible
          accessibilityLabel="Full-screen photo"
          source={listing?.photoUrl}
          contentFit="contain"
          // Decoded at the size of the screen, the photo would blur when zoomed.
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={size}
        />
      </ResumableZoom>
      <View className="absolute right-3 mt-2" style={{ top }}>
        <RoundButton label="Close photo" icon="close" look="onPhoto" onPress={goBack} />
      </View>
    </View>
  );
}
