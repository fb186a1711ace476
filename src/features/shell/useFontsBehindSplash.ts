import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

const FONTS = { DMSans_400Regular, DMSans_600SemiBold, DMSans_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

/** True once the app can draw. If a font fails, the system's own is better than no app. */
export function useFontsBehindSplash(): boolean {
  const [areLoaded, error] = useFonts(FONTS);
  const isReady = areLoaded || error !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
