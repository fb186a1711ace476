export { PosterOnly } from './PosterOnly';
export { useSession, useSessionStore } from './session';
export { usePosterApi } from './usePosterApi';
