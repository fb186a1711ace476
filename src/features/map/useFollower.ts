import { useLocator } from '@/features/position';
import type { Camera } from '@/lib/mapGeometry';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Follower } from './follower';

export function useFollower(moveTo: (camera: Camera) => void): Follower {
  const locator = useLocator();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const [follower] = useState(() => new Follower(moveTo, width));

  useEffect(() => {
    follower.follow(locator.store.getState());
    return locator.store.subscribe((position, previous) => follower.follow(position, previous));
  }, [follower, locator]);

  // Someone who only opened a shared link is not asked for their position.
  useEffect(() => {
    if (isFocused && locator.store.getState().status === 'idle') locator.locate();
  }, [isFocused, locator]);

  return follower;
}
