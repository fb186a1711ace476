import { router, useNavigation } from 'expo-router';

/** A screen that a link opened may have nothing behind it, and then the way back is the map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** For leaving after a slow request, by which time the user may have left already. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
