import { readSettings } from '@/config/settings';
import type { DayPickerProps, Device, TextStore } from '@/native';
import { AxiosError, create } from 'axios';
import type { ReactNode } from 'react';
import { browserPhotos } from './browserPhotos';
import { Canvas } from './map/Canvas';
import { Bubble, Pin } from './map/markers';
import { playedPosition } from './playedPosition';
import { playing } from './scenario';

const http = create();
http.interceptors.request.use((request) => {
  if (playing('connection') === 'offline') throw new AxiosError('Offline', AxiosError.ERR_NETWORK);
  return request;
});

function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const report = () => onChange(playing('connection') === 'online');
  report();
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
}

function storeNamed(name: string): TextStore {
  return {
    getItem: (key) => localStorage.getItem(`${name}:${key}`),
    setItem: (key, value) => localStorage.setItem(`${name}:${key}`, value),
    removeItem: (key) => localStorage.removeItem(`${name}:${key}`),
  };
}

function DayPicker({ label, value, earliest, latest, onChange }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      className="date-field"
      aria-label={label}
      value={value}
      min={earliest}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

async function pretendToOpen(description: string): Promise<'opened'> {
  alert(description);
  return 'opened';
}

export const browserDevice: Device = {
  settings: readSettings(),
  http,
  map: { Canvas, Pin, Bubble },
  position: playedPosition,
  watchConnection,
  preferences: storeNamed('preferences'),
  cache: storeNamed('cache'),
  secrets: storeNamed('secrets'),
  photos: browserPhotos,
  DayPicker,
  dialler: {
    hasTelephony: async () => true,
    call: (number) => pretendToOpen(`Dialler: ${number}`),
    text: (number, body) => pretendToOpen(`SMS to ${number}: ${body}`),
  },
  openSettings: async (page) => alert(`Settings: ${page}`),
  share: async (message) => alert(`Share sheet: ${message}`),
};
