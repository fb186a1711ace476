export { isAboutField, isGone, toCallFailure } from './CallFailure';
export { DataProvider } from './DataProvider';
export * from './filters';
export { KEYS } from './keys';
export { updateSeen, useSeen } from './offlineCache';
export { createPosterApi, type PosterApi } from './posterApi';
export { useApi, type PublicApi } from './publicApi';
export { addMapped, addOwn, addSearched, allSeen, forget, without, type Seen } from './seen';
export { useIsOnline } from './useIsOnline';
