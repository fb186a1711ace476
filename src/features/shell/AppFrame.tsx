import { DataProvider } from '@/api';
import { announceReadFailure } from '@/features/failures';
import { useColours, useScheme } from '@/theme';
import { ToastHost } from '@/ui';
import { DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useFontsBehindSplash } from './useFontsBehindSplash';

function useNavigatorTheme(): Theme {
  const { page, surface, ink, line, accent } = useColours();
  const colors = {
    ...DefaultTheme.colors,
    background: page,
    card: surface,
    text: ink,
    border: line,
    primary: accent,
  };
  return { ...DefaultTheme, dark: useScheme() === 'dark', colors };
}

export function AppFrame(): ReactNode {
  const theme = useNavigatorTheme();
  if (!useFontsBehindSplash()) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DataProvider onReadFailure={announceReadFailure}>
          <ThemeProvider value={theme}>
            <StatusBar style="auto" />
            <Stack screenOptions={{ headerShown: false }}>
              {/* A swipe there pans the zoomed photo. */}
              <Stack.Screen name="listing/[id]/photo" options={{ gestureEnabled: false }} />
            </Stack>
            <ToastHost />
          </ThemeProvider>
        </DataProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
