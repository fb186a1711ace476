import { DeviceContext, type Device } from '@/native';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import './theme/global.css';

const routes = require.context('../app');

export function App({ device }: { device: Device }): ReactNode {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
