import { useDevice } from '@/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** A random id for this install. It is sent only with feedback, for that rate limit. */
export function useDeviceId(): string {
  const { preferences } = useDevice();
  const [deviceId] = useState(() => {
    const id = preferences.getItem('deviceId') ?? randomUUID();
    preferences.setItem('deviceId', id);
    return id;
  });
  return deviceId;
}
