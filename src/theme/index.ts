export type { ColourRole } from './colours';
export * from './motion';
export { SHADOWS } from './shadows';
export { PAGE_MARGIN } from './spacing';
export { useColours, useScheme } from './useColours';
