export { announceReadFailure } from './announceFailure';
export { LoadFailure } from './LoadFailure';
export { OfflineNote } from './OfflineNote';
export { NEEDS_CONNECTION, OnlineButton } from './OnlineButton';
export { useSubmit } from './useSubmit';
export { useWrite, type Write } from './useWrite';
