export { DeviceContext, oncePerDevice, useDevice } from './context';
export type * from './device';
export { createSavedStore } from './savedStore';
