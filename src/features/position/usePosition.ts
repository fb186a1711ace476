import { oncePerDevice } from '@/native';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { Locator, type Position } from './locator';

export const useLocator = oncePerDevice((device) => {
  const locator = new Locator(device.position);
  AppState.addEventListener('change', (state) => {
    if (state === 'background') locator.stop();
    if (state === 'active') locator.resume();
  });
  return locator;
});

export function usePosition(): Position {
  return useStore(useLocator().store);
}
