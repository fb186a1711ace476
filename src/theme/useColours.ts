import { useColorScheme } from 'react-native';
import { DARK_COLOURS, LIGHT_COLOURS, type Colours } from './colours';

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For the places that a class cannot reach. */
export function useColours(): Colours {
  return useScheme() === 'dark' ? DARK_COLOURS : LIGHT_COLOURS;
}
