import type { Fix, PositionSource } from '@/native';
import { PREVIEW_POSITION } from '../previewPosition';
import { playing } from './scenario';

const LONDON = { lat: 51.507, lng: -0.128 };
const FIX_DELAY_MS = 400;

export function playedFix(): Fix {
  return { ...(playing('position') === 'London' ? LONDON : PREVIEW_POSITION), accuracyMetres: 20 };
}

export const playedPosition: PositionSource = {
  async access() {
    if (playing('position') === 'denied') return 'denied';
    return playing('position') === 'switched off' ? 'switchedOff' : 'ready';
  },
  lastFix: async () => null,
  async watch(_accuracy, onFix) {
    const timer = setInterval(() => {
      if (playing('position') !== 'no fix') onFix(playedFix());
    }, FIX_DELAY_MS);
    return () => clearInterval(timer);
  },
};
