import { createContext, use } from 'react';
import type { Device } from './device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('The entry point must hand App a device');
  return device;
}

/** Makes a hook for something, such as a store, that is built once from the device and shared. */
export function oncePerDevice<Value extends object>(build: (device: Device) => Value): () => Value {
  const built = new WeakMap<Device, Value>();

  return function useBuilt() {
    const device = useDevice();
    const value = built.get(device) ?? build(device);
    built.set(device, value);
    return value;
  };
}
